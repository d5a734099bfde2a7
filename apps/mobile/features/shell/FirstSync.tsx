import { useOpenTeam, useSyncStatus } from "@ysr/client";
import { Button, Column, ErrorCard, Loading, Screen } from "@ysr/ui";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { t } from "@/locales";
import { preloadOtherScreens } from "@/platform/preload-screens";
import { errorMessage } from "../common/errors";
import { UpdateButton } from "../common/UpdateButton";

/** Holds a screen back until the selected team's local copy is whole. */
export function FirstSync({ children }: { children: ReactNode }): ReactNode {
  const team = useOpenTeam();
  const { stage, progress, failure } = useSyncStatus();
  useEffect(() => {
    if (stage === "ready") preloadOtherScreens();
  }, [stage]);
  if (stage === "ready") return children;

  const percent = Math.floor(progress * 100);
  const chooseAnother = (
    <Button variant="ghost" onPress={() => router.push("/teams")}>
      {t("teams.chooseAnother")}
    </Button>
  );
  return (
    <Screen>
      <Column flexGrow={1} justifyContent="center">
        {failure ? (
          <ErrorCard message={errorMessage(failure)} onRetry={() => team.wake()} />
        ) : (
          <Loading caption={percent > 0 ? t("teams.progress", { percent }) : t("teams.opening")} />
        )}
      </Column>
      <UpdateButton failure={failure} />
      {(stage === "firstSync" || Boolean(failure)) && chooseAnother}
    </Screen>
  );
}
