// A phone's JavaScript engine cannot list the zones that it knows.
import names from "@vvo/tzdb/time-zones-names.json";
import type { Option } from "@ysr/ui";
import { locale, t } from "@/locales";
import { deviceTimeZone } from "../common/dates";
import { japaneseZoneNames } from "./time-zones-ja";

/** A Japanese name keeps the English one after it, so that either can be searched for. */
function zoneName(zone: string): string {
  const english = zone.replaceAll("_", " ");
  const japanese = locale.startsWith("ja") && japaneseZoneNames[zone];
  return japanese ? `${japanese} ${english}` : english;
}

/** The team's own zone and the device's come first. */
export function timeZoneOptions(current: string): Option<string>[] {
  const here = deviceTimeZone();
  return [...new Set([current, here, ...names, "UTC"])].map((value) => ({
    value,
    label: zoneName(value),
    description: value === here ? t("team.settings.deviceZone") : undefined,
  }));
}
