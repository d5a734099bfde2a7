import { Button, Notice } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { endHomeScreenOffer, homeScreenOffer } from "@/platform/home-screen";

/** Shown in a phone's browser until it has been read once. */
export function HomeScreenOffer(): ReactNode {
  const [browser, setBrowser] = useState(homeScreenOffer);
  if (!browser) return null;
  function dismiss(): void {
    setBrowser(null);
    endHomeScreenOffer();
  }
  const actions = (
    <Button variant="ghost" compact onPress={dismiss}>
      {t("common.homeScreen.done")}
    </Button>
  );
  return (
    <Notice title={t("common.homeScreen.title")} actions={actions}>
      {t(`common.homeScreen.${browser}`)}
    </Notice>
  );
}
