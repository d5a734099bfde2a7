import type { Day } from "date-fns";
import { getCalendars } from "expo-localization";

/** From 0 for Sunday, where the device counts from 1. */
export const weekStartsOn = ((getCalendars()[0]?.firstWeekday ?? 1) - 1) as Day;
