// A phone's JavaScript engine cannot list the zones that it knows.
import names from "@vvo/tzdb/time-zones-names.json";
import type { Option } from "@ysr/ui";
import { t } from "@/locales";
import { deviceTimeZone } from "../common/dates";

/** The team's own zone and the device's come first. */
export function timeZoneOptions(current: string): Option<string>[] {
  const here = deviceTimeZone();
  return [...new Set([current, here, ...names, "UTC"])].map((value) => ({
    value,
    label: value.replaceAll("_", " "),
    description: value === here ? t("team.settings.deviceZone") : undefined,
  }));
}
