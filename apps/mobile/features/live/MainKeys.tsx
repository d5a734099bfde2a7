import { type LiveStep, stepsAfter } from "@ysr/rules";
import Check from "lucide-react-native/icons/check";
import Play from "lucide-react-native/icons/play";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { Key } from "./Key";
import type { Recording } from "./useRecording";
import { livePeriodName } from "./words";

export interface KeysProps {
  live: Recording;
  onFullTime: () => void;
}

const whole = { grows: true, size: 20, spot: { row: "main" } } as const;
const left = { ...whole, look: "blue", spot: { row: "main", place: 0 } } as const;
const right = { ...whole, look: "dark", spot: { row: "main", place: 1 } } as const;

export function stepKey(
  step: LiveStep,
  { live, onFullTime }: KeysProps,
): { label: string; onPress: () => void } {
  const { match, log } = live;
  if (step === "fullTime") return { label: t("live.fullTime"), onPress: onFullTime };
  if (step === "shootOut")
    return { label: t("matches.stages.shootOut"), onPress: () => live.openShootOut("for") };
  const name = step === "nextPeriod" && log.next && livePeriodName(match, log.next);
  return {
    label: name ? t("live.start", { name: name.toLowerCase() }) : t("matches.stages.extraTime"),
    onPress: live.start,
  };
}

/** The keys under the thumb: the goals while the ball is in play, and otherwise what comes next. */
export function MainKeys(props: KeysProps): ReactNode {
  const { live } = props;
  if (live.phase === "before")
    return <Key {...whole} look="blue" icon={Play} label={t("live.kickOff")} onPress={live.start} />;
  if (live.phase === "break") {
    const { usual } = stepsAfter(live.log);
    return usual.map((step) => (
      <Key
        key={step}
        {...whole}
        {...stepKey(step, props)}
        size={usual.length > 1 ? 16 : 20}
        look={step === usual.at(-1) ? "blue" : "plain"}
      />
    ));
  }
  if (live.phase === "shootOut") {
    return (
      <>
        <Key
          {...left}
          size={16}
          icon={Check}
          label={t(`live.kick.${live.kicker}.scored`)}
          onPress={() => live.kick(true)}
        />
        <Key
          {...right}
          size={16}
          icon={X}
          label={t(`live.kick.${live.kicker}.missed`)}
          onPress={() => live.kick(false)}
        />
      </>
    );
  }
  return (
    <>
      <Key {...left} label={t("live.goal.for")} onPress={() => live.goal("for")} />
      <Key {...right} label={t("live.goal.against")} onPress={() => live.goal("against")} />
    </>
  );
}
