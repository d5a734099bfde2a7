import type { ReactNode } from "react";
import { WallClockField } from "./WallClockField";
import type { DateFieldProps } from "./wallClock";

/** Its value is "YYYY-MM-DD", or "" when empty. */
export function DateField(props: DateFieldProps): ReactNode {
  return <WallClockField mode="date" {...props} />;
}

/** Its value is "HH:mm", or "" when empty. */
export function TimeField(props: DateFieldProps): ReactNode {
  return <WallClockField mode="time" {...props} />;
}
