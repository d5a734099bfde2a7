import { createContext, use } from "react";
import type { EdgeInsets } from "react-native-safe-area-context";
import { type Palette, palettes } from "./palette";

/** The few words that the kit says by itself. */
export interface KitLabels {
  back: string;
  cancel: string;
  clear: string;
  close: string;
  done: string;
  loading: string;
  noOptions: string;
  retry: string;
  search: string;
  showMore: string;
  showPassword: string;
  hidePassword: string;
  increase: (label: string) => string;
  decrease: (label: string) => string;
}

export const LabelsContext = createContext<KitLabels | null>(null);
export const PaletteContext = createContext<Palette>(palettes.light);
export const BannerHeightContext = createContext(0);

/** A screen's own insets leave out what a banner or the tab bar already clears. A modal covers those too. */
export const WindowInsetsContext = createContext<EdgeInsets | null>(null);

export function useLabels(): KitLabels {
  const labels = use(LabelsContext);
  if (!labels) throw new Error("Kit components must be rendered inside KitProvider");
  return labels;
}

/** Raw colours, for icons, charts and native views that cannot read theme names. */
export function useColors(): Palette {
  return use(PaletteContext);
}
