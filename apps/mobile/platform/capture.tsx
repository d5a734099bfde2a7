import type { ComponentRef, ReactNode } from "react";
import { Image, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

export { releaseCapture } from "react-native-view-shot";

/** Returns the address of a PNG, which stays on the device until `releaseCapture`. */
export function capture(view: ComponentRef<typeof View>): Promise<string> {
  // iOS draws a view that is taller than the screen only with `useRenderInContext`.
  return captureRef(view, { format: "png", useRenderInContext: true });
}

export interface CapturedImageProps {
  uri: string;
  size: { width: number; height: number };
  onLoad: () => void;
  onError: () => void;
}

/** A photo inside a view that is to be captured. */
export function CapturedImage({ uri, size, ...events }: CapturedImageProps): ReactNode {
  return <Image source={{ uri }} style={size} fadeDuration={0} {...events} />;
}
