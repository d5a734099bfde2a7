import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { Button } from "../controls/Button";
import { Sheet } from "../overlays/Sheet";
import { useLabels } from "../theme/context";
import { PickerButton } from "./PickerButton";
import { fromPickerDate, toPickerDate, type WallClockFieldProps } from "./wallClock";

const formats = {
  date: new Intl.DateTimeFormat(undefined, {
    year: "numeric",
    month: "short",
    day: "numeric",
    timeZone: "UTC",
  }),
  time: new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit", timeZone: "UTC" }),
};

export function WallClockField({
  mode,
  value,
  onChange,
  optional,
  ...field
}: WallClockFieldProps): ReactNode {
  const labels = useLabels();
  const [open, setOpen] = useState(false);
  const date = toPickerDate(mode, value);
  const picker = {
    mode,
    value: date,
    timeZoneName: "UTC",
    onValueChange: (_: unknown, picked: Date): void => onChange(fromPickerDate(mode, picked)),
  };

  function show(): void {
    if (Platform.OS !== "android") return setOpen(true);
    DateTimePickerAndroid.open({
      ...picker,
      ...(optional && { neutralButton: { label: labels.clear }, onNeutralButtonPress: () => onChange("") }),
    });
  }

  function finish(result: string): void {
    setOpen(false);
    onChange(result);
  }

  return (
    <>
      <PickerButton
        {...field}
        text={value ? formats[mode].format(date) : undefined}
        icon={mode === "date" ? Calendar : Clock}
        onPress={show}
      />
      <Sheet open={open} title={field.label} onClose={() => setOpen(false)}>
        <DateTimePicker
          {...picker}
          display={mode === "date" ? "inline" : "spinner"}
          style={{ alignSelf: "center" }}
        />
        <Button onPress={() => finish(fromPickerDate(mode, date))}>{labels.done}</Button>
        {optional && (
          <Button variant="ghost" onPress={() => finish("")}>
            {labels.clear}
          </Button>
        )}
      </Sheet>
    </>
  );
}
