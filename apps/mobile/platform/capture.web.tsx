import type { ReactNode } from "react";
import type { CapturedImageProps } from "./capture";

const PIXELS_PER_POINT = 3;

// react-native-view-shot uses the same library, but only at the screen's density and without the app's font.
export async function capture(view: HTMLElement): Promise<string> {
  const [{ default: html2canvas }] = await Promise.all([import("html2canvas-pro"), document.fonts.ready]);
  const canvas = await html2canvas(view, {
    scale: PIXELS_PER_POINT,
    logging: false,
    // The library lays out a copy of the page, which needs only the view and the styles.
    ignoreElements: (element) =>
      !element.contains(view) && !view.contains(element) && !element.matches("head, style"),
    onclone: (copy) => document.fonts.forEach((face) => copy.fonts.add(face)),
  });
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!blob) throw new Error("The browser could not encode the picture");
  return URL.createObjectURL(blob);
}

export function releaseCapture(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** React Native's own Image is a CSS background here, which the library would draw blurred. */
export function CapturedImage({ uri, size, ...events }: CapturedImageProps): ReactNode {
  return <img src={uri} alt="" style={{ ...size, objectFit: "cover" }} {...events} />;
}
