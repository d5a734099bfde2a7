// Android's pickers are native dialogs, which Jest does not have.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));

// `openApp` supplies the device.
jest.mock("@/platform/device", () => ({ devicePlatform: jest.fn() }));
jest.mock("@/platform/ids", () => ({ newId: require("node:crypto").randomUUID }));

// A screen's first render compiles it, which takes a while on a slow machine.
require("@testing-library/react-native").configure({ asyncUtilTimeout: 10_000 });
