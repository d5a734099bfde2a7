import type { Photo } from "@ysr/rules";
import { type ComponentRef, type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";
import { capture, CapturedImage, releaseCapture } from "@/platform/capture";
import { usePicture } from "../photos/usePhotos";
import type { Poster } from "./poster";
import { POSTER_WIDTH, styles } from "./poster-style";
import { PosterView } from "./PosterView";

export type Shot = { uri: string; shape: number } | { problem: "failed" | "noPhoto" };

const FACE_SIZE = 120;
const offScreen = { position: "absolute", top: 0, left: -10 * POSTER_WIDTH } as const;

interface PosterPhotoProps {
  photo: Photo;
  onLoad: () => void;
  onError: () => void;
}

function PosterPhoto({ photo, onLoad, onError }: PosterPhotoProps): ReactNode {
  const whole = usePicture(photo, "url");
  const thumbnail = usePicture(photo, "thumbnailUrl");
  const uri = whole.uri ?? (whole.failed ? thumbnail.uri : undefined);
  const isMissing = whole.failed && thumbnail.failed;
  const report = useEffectEvent(onError);
  useEffect(() => {
    if (isMissing) report();
  }, [isMissing]);

  // Between 2:1 and 4:5. A photo that is not uploaded yet has no size in its record.
  const height = POSTER_WIDTH * Math.min(1.25, Math.max(0.5, photo.height / photo.width || 0.75));
  const size = photo.playerId
    ? { width: FACE_SIZE, height: FACE_SIZE }
    : { width: POSTER_WIDTH, height: Math.round(height) };
  return (
    <View style={[styles.frame, size, photo.playerId ? styles.face : null]}>
      {uri ? <CapturedImage {...{ uri, size, onLoad, onError }} /> : null}
    </View>
  );
}

interface CameraProps {
  poster: Poster;
  photo: Photo | undefined;
  onShot: (shot: Shot) => void;
}

/** Draws the poster out of sight and takes one picture of it, which lasts while this is mounted. */
export function Camera({ poster, photo, onShot }: CameraProps): ReactNode {
  const view = useRef<ComponentRef<typeof View>>(null);
  const [height, setHeight] = useState(0);
  const [hasPhoto, setHasPhoto] = useState(false);
  const report = useEffectEvent(onShot);
  const isDrawn = height > 0 && (hasPhoto || !photo);

  useEffect(() => {
    if (!isDrawn || !view.current) return;
    let isWanted = true;
    const taken = capture(view.current);
    taken.then(
      (uri) => isWanted && report({ uri, shape: POSTER_WIDTH / height }),
      () => isWanted && report({ problem: "failed" }),
    );
    return () => {
      isWanted = false;
      taken.then(releaseCapture, () => undefined);
    };
  }, [isDrawn, height]);

  const shown = photo && (
    <PosterPhoto
      photo={photo}
      onLoad={() => setHasPhoto(true)}
      onError={() => onShot({ problem: "noPhoto" })}
    />
  );
  return (
    <View aria-hidden style={offScreen}>
      <View
        ref={view}
        collapsable={false}
        testID="poster"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <PosterView poster={poster} photo={shown} />
      </View>
    </View>
  );
}
