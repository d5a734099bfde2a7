import type { RefObject } from "react";
import { scheduleOnRN } from "react-native-worklets";
import type { GalleryProps, GalleryRefType } from "react-native-zoom-toolkit";

const CLOSING_DISTANCE = 100;

/**
 * The gallery reports a downward drag in one of three ways. It is a pull if its speed is known as it begins,
 * which in a browser takes three touch events, and otherwise a swipe or a pan.
 */
export function usePullToClose(
  gallery: RefObject<GalleryRefType | null>,
  close: () => void,
): Pick<GalleryProps, "onVerticalPull" | "onSwipe" | "onPanEnd"> {
  function closeUnlessZoomed(): void {
    if (gallery.current?.getState().scale === 1) close();
  }
  return {
    onVerticalPull: ({ translateY, released }) => {
      "worklet";
      if (released && translateY > CLOSING_DISTANCE) scheduleOnRN(close);
    },
    onSwipe: (direction) => {
      if (direction === "down") closeUnlessZoomed();
    },
    onPanEnd: ({ translationX, translationY }) => {
      if (translationY > Math.max(CLOSING_DISTANCE, Math.abs(translationX))) closeUnlessZoomed();
    },
  };
}
