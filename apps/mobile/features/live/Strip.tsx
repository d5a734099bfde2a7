import { isOverdue, kicksDecide, stepsAfter } from "@ysr/rules";
import { Column, Icon, Row, Tappable, Text } from "@ysr/ui";
import Redo from "lucide-react-native/icons/redo-2";
import Star from "lucide-react-native/icons/star";
import Undo from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { useTick } from "../common/useTick";
import { ExtraTimeLength } from "./ExtraTimeLength";
import { Key } from "./Key";
import { type KeysProps, stepKey } from "./MainKeys";
import { press } from "./press";
import type { Recording } from "./useRecording";
import { tapInWords } from "./words";

function Question({ children }: { children: string }): ReactNode {
  return (
    <Row
      role="status"
      flex={1}
      paddingHorizontal={6}
      borderLeftWidth={4}
      borderColor="warning-solid"
      backgroundColor="warning-tint"
    >
      <Text variant="label" fontWeight="700" lineHeight={1.1} flex={1} maxFontSizeMultiplier={1.2}>
        {children}
      </Text>
    </Row>
  );
}

/** Also says what the last tap stored. */
function UndoKey({ live }: { live: Recording }): ReactNode {
  if (!live.last) return <Column flex={1} />;
  return (
    <Tappable
      onPress={() => press({ row: "strip" }, live.undo)}
      flex={1}
      flexDirection="row"
      alignItems="center"
      gap={6}
      paddingHorizontal="sm"
      borderRadius="md"
      backgroundColor="track"
    >
      <Icon icon={Undo} size={18} color="color" />
      <Column flex={1}>
        <Text variant="label" fontWeight="700" textAlign="left" maxFontSizeMultiplier={1.2}>
          {t("live.undo")}
        </Text>
        <Text variant="caption" textAlign="left" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {tapInWords(live.last, live)}
        </Text>
      </Column>
    </Tappable>
  );
}

function ChosenKeys({ live }: { live: Recording }): ReactNode {
  const { chosen, onPitch, log } = live;
  const isOn = chosen.some((id) => onPitch.includes(id));
  const comesOn = t(log.changes.length === 0 ? "live.started" : "live.bringOn");
  return (
    <>
      {chosen.length === 1 && (isOn || onPitch.length === 0) && (
        <Key grows label={t("live.block")} onPress={() => live.note("block")} />
      )}
      {chosen.length === 1 && <Key label={t("live.highlight")} onPress={() => live.note("highlight")} />}
      <Key grows label={isOn ? t("live.takeOff") : comesOn} onPress={live.move} />
      <Key iconOnly icon={X} label={t("live.deselect")} onPress={live.dismiss} />
    </>
  );
}

function ShootOutKeys({ live, onFullTime }: KeysProps): ReactNode {
  const { kicks } = live.log;
  if (kicks.length > 0) {
    return kicksDecide(kicks) && <Key label={t("live.fullTime")} onPress={onFullTime} />;
  }
  const other = live.kicker === "for" ? "against" : "for";
  return (
    <>
      <Key grows label={t("live.noShootOut")} onPress={() => live.openShootOut(null)} />
      <Key grows label={t(`live.kick.${other}.first`)} onPress={() => live.openShootOut(other)} />
    </>
  );
}

function RestingKeys(props: KeysProps): ReactNode {
  const { live } = props;
  const { phase, log, prompt, squad } = live;
  const period = log.periods.at(-1);
  const isLate = useTick((now) => period !== undefined && isOverdue(period, now));
  const [goesOn, setGoesOn] = useState<number>();
  const isRunning = phase === "playing" || phase === "paused";
  const redo = prompt.for === "nothing" && prompt.redo && (
    <Key iconOnly icon={Redo} label={t("live.redo")} onPress={prompt.redo} />
  );

  if (phase === "before") {
    const offersLast = live.onPitch.length === 0 && squad.lastStarters.length > 0;
    return (
      <>
        {offersLast && (
          <Key grows label={t("live.lastStarters")} onPress={() => live.pick(squad.lastStarters)} />
        )}
        {redo}
      </>
    );
  }
  if (isRunning && isLate && goesOn !== period?.index) {
    return (
      <>
        <Question>{t("live.isItOver")}</Question>
        <Key label={t("live.notYet")} onPress={() => setGoesOn(period?.index)} />
        <Key look="dark" label={t("live.endIt")} onPress={live.end} />
      </>
    );
  }
  const { usual, rare } = stepsAfter(log);
  return (
    <>
      {(phase !== "shootOut" || log.kicks.length > 0) && <UndoKey live={live} />}
      {redo}
      {isRunning && squad.children.length === 0 && (
        <Key iconOnly icon={Star} label={t("live.highlight")} onPress={() => live.note("highlight")} />
      )}
      {isRunning && (
        <Key
          label={t(live.match.format === "halves" ? "live.endHalf" : "live.endPeriod")}
          onPress={live.end}
        />
      )}
      {phase === "break" && usual.includes("extraTime") && log.next && (
        <ExtraTimeLength match={live.match} minutes={log.next.length} />
      )}
      {phase === "break" && rare && <Key {...stepKey(rare, props)} />}
      {phase === "shootOut" && <ShootOutKeys {...props} />}
    </>
  );
}

/** The row above the main keys: the question that the last tap raised, or else Undo and the whistle. */
export function Strip(props: KeysProps): ReactNode {
  const { live } = props;
  const asked = live.prompt.for;
  if (asked === "sameGoal" || asked === "sameKick") {
    return (
      <>
        <Question>{t(`live.${asked}`)}</Question>
        <Key label={t("live.same")} onPress={() => live.answer(true)} />
        <Key label={t("live.another")} onPress={() => live.answer(false)} />
      </>
    );
  }
  if (asked === "scorer" || asked === "assist") {
    return (
      <>
        <Key iconOnly icon={Undo} label={t("live.undo")} onPress={live.undo} />
        <Question>{t(`live.who.${asked}`)}</Question>
        {asked === "scorer" && <Key label={t("live.ownGoal")} onPress={live.ownGoal} />}
        <Key label={t(asked === "scorer" ? "live.skip" : "live.noAssist")} onPress={live.dismiss} />
      </>
    );
  }
  return asked === "partner" && live.phase !== "shootOut" ? (
    <ChosenKeys live={live} />
  ) : (
    <RestingKeys {...props} />
  );
}
