import { countScored, inputLimits, type Kick, nextKicker } from "@ysr/rules";
import { Button, FieldRow, Row, SegmentedControl, Select, Sheet, Text } from "@ysr/ui";
import Check from "lucide-react-native/icons/check";
import Undo from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { useSheetGuard } from "../common/useLeaveGuard";
import { playerLabel, useAllPlayers } from "../roster/useRoster";
import { KickMarks, kickName, sideName, sides } from "../results/KickMarks";
import { scoreText } from "../results/words";

interface KicksProps {
  kicks: Kick[];
  onChange: (kicks: Kick[]) => void;
}

function Takers({ kicks, onChange }: KicksProps): ReactNode {
  const players = useAllPlayers().filter(
    ({ id, archived }) => !archived || kicks.some((kick) => kick.playerId === id),
  );
  const ours = [...kicks.entries()].filter(([, kick]) => kick.side === "for");
  if (players.length === 0 || ours.length === 0) return null;
  const options = [
    { value: null, label: t("matches.kicks.noTaker") },
    ...players.map((player) => ({ value: player.id, label: playerLabel(player) })),
  ];
  return (
    <FieldRow>
      {ours.map(([at, kick], turn) => (
        <Select
          key={at}
          label={`${t("matches.kicks.ourKick", { number: turn + 1 })} · ${kickName(kick)}`}
          options={options}
          placeholder={t("matches.kicks.noTaker")}
          value={kick.playerId}
          onChange={(playerId) =>
            onChange(kicks.map((other, index) => (index === at ? { ...kick, playerId } : other)))
          }
        />
      ))}
    </FieldRow>
  );
}

interface KickSheetProps extends KicksProps {
  onDone: () => void;
  onCancel: () => void;
}

export function KickSheet({ kicks, onChange, onDone, onCancel }: KickSheetProps): ReactNode {
  useSheetGuard(true, onCancel);
  const [chosen, setChosen] = useState<Kick["side"]>();
  const side = chosen ?? nextKicker(kicks);
  const full = kicks.length >= inputLimits.kicks;

  function take(scored: boolean): void {
    onChange([...kicks, { side, scored, playerId: null }]);
    setChosen(undefined);
  }
  function undo(): void {
    setChosen(kicks.at(-1)?.side);
    onChange(kicks.slice(0, -1));
  }
  const controls = (
    <>
      <SegmentedControl
        label={t("matches.kicks.next")}
        options={sides.map((value) => ({ value, label: sideName(value) }))}
        value={side}
        onChange={setChosen}
        error={full ? t("problems.tooManyKicks") : undefined}
      />
      <Row gap="sm">
        <Button flex={1} minHeight={56} icon={Check} disabled={full} onPress={() => take(true)}>
          {t("matches.kicks.scored")}
        </Button>
        <Button flex={1} minHeight={56} icon={X} variant="danger" disabled={full} onPress={() => take(false)}>
          {t("matches.kicks.missed")}
        </Button>
      </Row>
      <Row gap="sm">
        <Button flex={1} variant="ghost" icon={Undo} disabled={kicks.length === 0} onPress={undo}>
          {t("matches.kicks.undo")}
        </Button>
        <Button flex={1} variant="outline" onPress={onDone}>
          {t("common.done")}
        </Button>
      </Row>
    </>
  );
  return (
    <Sheet open title={t("matches.kicks.title")} onClose={onCancel} footer={controls}>
      <Text variant="display" tabular textAlign="center" role="status">
        {scoreText(countScored(kicks))}
      </Text>
      <KickMarks kicks={kicks} />
      {kicks.length === 0 && (
        <Text variant="note" color="muted">
          {t("matches.kicks.hint")}
        </Text>
      )}
      <Takers kicks={kicks} onChange={onChange} />
    </Sheet>
  );
}
