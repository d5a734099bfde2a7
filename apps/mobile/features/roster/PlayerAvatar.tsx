import type { Player } from "@ysr/rules";
import { Avatar, Badge, Column, type Tone } from "@ysr/ui";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactNode } from "react";
import { usePhotos } from "../photos/usePhotos";
import { Face } from "./Face";

/** The face photo with the number on it, or else the number alone. */
export function PlayerAvatar({
  player,
  size,
  tone,
}: {
  player: Player;
  size: number;
  tone: Tone;
}): ReactNode {
  const photo = usePhotos(player.id).at(-1);
  const number = player.number === null ? undefined : String(player.number);
  if (!photo) return <Avatar size={size} tone={tone} text={number} icon={number ? undefined : Shirt} />;
  return (
    <Column position="relative">
      <Face photo={photo} size={size} />
      {number && (
        <Badge
          tone="accent"
          position="absolute"
          right={-6}
          bottom={-4}
          minWidth={20}
          paddingHorizontal={4}
          paddingVertical={0}
        >
          {number}
        </Badge>
      )}
    </Column>
  );
}
