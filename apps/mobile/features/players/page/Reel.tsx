import { useCanEdit } from "@ysr/client";
import type { ReelItem } from "@ysr/rules";
import { Avatar, Chip, Column, List, ListRow, Row, Section, Text } from "@ysr/ui";
import Football from "lucide-react-native/icons/football";
import Star from "lucide-react-native/icons/star";
import Video from "lucide-react-native/icons/video";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { opens } from "../../common/navigation";
import { SeasonFilter, TypeFilter } from "../../results/filters";
import { PlayButton } from "../../results/PlayButton";
import { usePaging } from "../usePaging";
import { type ReelFilter, useReel } from "./useReel";
import { matchInWords, timedDeedName } from "./words";

const SHOWN_AT_FIRST = 6;

function ReelRow({ item }: { item: ReelItem }): ReactNode {
  const { entry, goals, taps, time, isUncounted } = item;
  const name = timedDeedName(item);
  return (
    <ListRow
      leading={
        <Avatar size={32} icon={goals > 0 ? Football : Star} tone={goals > 0 ? "success" : "warning"} />
      }
      title={name}
      subtitle={[matchInWords(entry), isUncounted && t("players.reel.notCounted")]
        .filter(Boolean)
        .join(" · ")}
      onPress={opens(`/match/${entry.match.id}`)}
      actions={<PlayButton taps={taps} time={time} name={`${name} ${matchInWords(entry)}`} />}
    />
  );
}

/** Every goal and highlight of a player's. Draws nothing for one who has neither. */
export function Reel({ playerId }: { playerId: string }): ReactNode {
  const [filter, setFilter] = useState<ReelFilter>({});
  const { rows, more } = usePaging(SHOWN_AT_FIRST);
  const items = useReel(playerId, rows + 1, filter);
  const hasAny = useReel(playerId, 1).length > 0;
  const hasVideo = useReel(playerId, 1, { onVideo: true }).length > 0;
  const hint = useCanEdit() && !hasVideo ? t("players.reel.videoHint") : undefined;
  const change = (part: ReelFilter): void => setFilter({ ...filter, ...part });
  if (!hasAny) return null;

  return (
    <Section title={t("players.reel.title")} description={hint}>
      <Column gap="sm">
        <TypeFilter value={filter.type} onChange={(type) => change({ type })} />
        <Row gap="sm" flexWrap="wrap">
          <SeasonFilter pill value={filter.year} onChange={(year) => change({ year })} />
          {(hasVideo || filter.onVideo) && (
            <Chip
              flexGrow={1}
              icon={Video}
              selected={filter.onVideo ?? false}
              onPress={() => change({ onVideo: !filter.onVideo })}
            >
              {t("players.reel.onVideo")}
            </Chip>
          )}
        </Row>
      </Column>
      {items.length === 0 ? (
        <Text variant="small" color="muted">
          {t("players.reel.noneFound")}
        </Text>
      ) : (
        <Column role="group" aria-label={t("players.reel.title")}>
          <List>
            {items.slice(0, rows).map((item) => (
              <ReelRow key={item.taps[0]?.id ?? item.entry.match.id} item={item} />
            ))}
            {more(items.length)}
          </List>
        </Column>
      )}
    </Section>
  );
}
