import { ApiError } from "@ysr/client";
import { Button } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { takeNewBuild } from "@/platform/new-build";
import { toastError } from "./errors";

/** Shows only when the failure is that the server wants a newer app. */
export function UpdateButton({ failure }: { failure: unknown }): ReactNode {
  if (!(failure instanceof ApiError) || failure.code !== "app_outdated") return null;
  return <Button onPress={() => void takeNewBuild().catch(toastError)}>{t("common.update")}</Button>;
}
