import type { ColorName } from "./palette";

export type Tone = "neutral" | "accent" | "success" | "danger" | "warning" | "navy";

/** Each pair keeps a contrast of 4.5 in both themes. */
export const tones: Record<Tone, { text: ColorName; tint: ColorName }> = {
  neutral: { text: "muted", tint: "track" },
  accent: { text: "accent-text", tint: "accent-tint" },
  success: { text: "success", tint: "success-tint" },
  danger: { text: "danger", tint: "danger-tint" },
  warning: { text: "warning", tint: "warning-tint" },
  navy: { text: "on-navy", tint: "navy-tint" },
};
