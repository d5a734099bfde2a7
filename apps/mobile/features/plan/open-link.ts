import { toast } from "@ysr/ui";
import { t } from "@/locales";
import { openOutside } from "@/platform/open-outside";

/** A phone may have no app for an address, such as no mail app, so the address is shown in its place. */
export function openLink(url: string): void {
  const address = url.replace(/^mailto:/, "");
  openOutside(url).catch(() => toast(t("plan.links.failed", { address }), { tone: "danger" }));
}
