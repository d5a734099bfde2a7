import { t } from "@/locales";
import { useConfirmed } from "../common/useConfirmed";
import { useTeamCall } from "./useTeamCall";

export function useNewCode(): { offer: (reason: string) => Promise<boolean>; busy: boolean } {
  const call = useTeamCall();
  const { run, busy } = useConfirmed();
  const question = {
    title: t("team.code.renewTitle"),
    confirmLabel: t("team.code.renewConfirm"),
    cancelLabel: t("team.code.keep"),
  };
  return { busy, offer: (message) => run({ ...question, message }, () => call("POST", "/regenerate-code")) };
}
