import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import {
  BelowBanner,
  Button,
  confirm,
  DateField,
  Screen,
  Select,
  Sheet,
  StatTile,
  Stepper,
  Table,
  Text,
  TextField,
} from "@ysr/ui";
import { useState } from "react";
import { AccessibilityInfo, DeviceEventEmitter, Platform, StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { AppProviders } from "@/features/shell/AppProviders";

function show(part) {
  return render(
    <SafeAreaInsetsContext value={{ top: 59, right: 0, bottom: 34, left: 0 }}>
      <AppProviders>{part}</AppProviders>
    </SafeAreaInsetsContext>,
  );
}

const press = (name, role = "button") => userEvent.press(screen.getByRole(role, { name }));
const withStyle = (name, value) =>
  screen.container.queryAll((view) => StyleSheet.flatten(view.props.style)?.[name] === value);

test("text uses the bundled face of its weight, with a line height in points", async () => {
  await show(
    <Text variant="figure" tabular>
      12
    </Text>,
  );
  expect(screen.getByText("12")).toHaveStyle({
    fontFamily: "Montserrat_700Bold",
    fontSize: 20,
    lineHeight: 25,
    fontVariant: ["tabular-nums"],
  });
});

test("a disabled or loading button ignores presses", async () => {
  const onPress = jest.fn();
  await show(
    <>
      <Button disabled onPress={onPress}>
        Off
      </Button>
      <Button loading onPress={onPress}>
        Busy
      </Button>
      <Button onPress={onPress}>On</Button>
    </>,
  );
  for (const name of ["Off", "Busy", "On"]) await press(name);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a stepper starts empty, reads full-width digits and stops at its limit", async () => {
  function Goals() {
    const [value, setValue] = useState("");
    return <Stepper label="Goals" max={5} value={value} onChange={setValue} />;
  }
  await show(<Goals />);
  await press("Decrease Goals");
  expect(screen.getByLabelText("Goals")).toHaveDisplayValue("0");
  await fireEvent.changeText(screen.getByLabelText("Goals"), "４");
  await press("Increase Goals");
  expect(screen.getByLabelText("Goals")).toHaveDisplayValue("5");
  expect(screen.getByRole("button", { name: "Increase Goals" })).toBeDisabled();
});

test("a long select can be searched however the name is typed", async () => {
  const onChange = jest.fn();
  const options = Array.from({ length: 100 }, (_, value) => ({ value, label: `Club ${value}` }));
  await show(<Select label="Opponent" value={0} options={options} onChange={onChange} />);
  await press("Opponent: Club 0");
  expect(screen.getByRole("radio", { name: "Club 0" })).toBeChecked();
  await fireEvent.changeText(screen.getByLabelText("Search"), " ｃｌｕｂ　９９");
  await press("Club 99", "radio");
  expect(onChange).toHaveBeenCalledWith(99);
});

test("a table sorts by a heading and reports the pressed row", async () => {
  const onRowPress = jest.fn();
  const rows = [
    { name: "Club A", goals: 1 },
    { name: "Club B", goals: 7 },
  ];
  const columns = [
    { key: "name", title: "Name", render: (row) => row.name },
    {
      key: "goals",
      title: "G",
      label: "Goals",
      render: (row) => row.goals,
      compare: (a, b) => a.goals - b.goals,
    },
  ];
  await show(
    <Table label="Clubs" rows={rows} columns={columns} rowKey={(row) => row.name} onRowPress={onRowPress} />,
  );
  await press("Goals");
  await fireEvent.press(screen.getAllByRole("button", { name: /Club/ })[0]);
  expect(onRowPress.mock.calls).toEqual([[rows[1]]]);
});

test("a question asked over an open sheet is shown once and answered", async () => {
  await show(<Sheet open title="Venue" onClose={jest.fn()} />);
  let answer;
  await act(() => {
    answer = confirm({ title: "Delete it?", confirmLabel: "Delete" });
  });
  const modals = screen.container.queryAll((view) => view.type === "Modal");
  expect(modals).toHaveLength(Platform.OS === "ios" ? 1 : 2);
  await press("Delete");
  expect(await answer).toBe(true);
  expect(screen.queryByText("Delete it?")).toBeNull();
});

test("the date picker gives back the day that was picked", async () => {
  const onChange = jest.fn();
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  const picked = new Date("2026-03-08T12:00:00Z");
  await show(<DateField label="Date" value="2026-04-18" onChange={onChange} />);
  await press(/^Date: .*18/);
  if (Platform.OS === "android") {
    open.mock.calls[0][0].onValueChange({}, picked);
  } else {
    const [picker] = screen.container.queryAll((view) => view.type === "RNDateTimePicker");
    await fireEvent(picker, "change", { nativeEvent: { timestamp: picked.getTime() } });
  }
  expect(onChange).toHaveBeenCalledWith("2026-03-08");
});

test("a sheet clears the home bar, also when its screen stands above the tab bar", async () => {
  await show(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet open title="Venue" onClose={jest.fn()} />
    </SafeAreaInsetsContext>,
  );
  expect(withStyle("paddingBottom", 34)).toHaveLength(1);
});

test("a screen under a banner keeps its footer above the keyboard", async () => {
  await show(
    <BelowBanner banner={<Text>Offline</Text>}>
      <Screen footer={<Text>Save</Text>} />
    </BelowBanner>,
  );
  const [banner, content] = screen.container.queryAll((view) => Boolean(view.props.onLayout));
  const layOut = (view, height) =>
    fireEvent(view, "layout", { persist() {}, nativeEvent: { layout: { y: 0, height } } });
  await layOut(banner, 100);
  await layOut(content, 700);
  const shown = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  await act(() => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 500, height: 300 } }));
  expect(withStyle("paddingBottom", 300)).toHaveLength(1);
});

test("a screen reader gets a figure with its label, and hears a field's error", async () => {
  await show(
    <>
      <StatTile label="Wins" value={7} />
      <TextField label="Name" value="" error="Enter a name" onChange={jest.fn()} />
    </>,
  );
  expect(screen.getByRole("group", { name: "Wins: 7" })).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter a name");
});
