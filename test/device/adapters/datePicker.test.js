import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { datePicker } from "../../../src/device/adapters/datePicker.js";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const [VALUE, NEW_DAY, NEW_TIME] = ["2027-04-14T17:30", "2031-12-21T17:30", "2031-12-21T09:15"].map(
  (at) => new Date(at),
);

function open(os) {
  Platform.OS = os;
  DateTimePickerAndroid.open.mockClear();
  const props = {
    value: VALUE,
    mode: "datetime",
    onPick: jest.fn(),
    onClose: jest.fn(),
    inSheet: jest.fn((wheels) => wheels),
  };
  render(<datePicker.Picker {...props} />);
  return props;
}
const answer = (callback, date) => act(async () => DateTimePickerAndroid.open.mock.lastCall[0][callback]({}, date));

test("Android asks for the date and then the time, and a render opens nothing again", async () => {
  const props = open("android");
  screen.rerender(<datePicker.Picker {...props} value={new Date(VALUE)} />);
  await answer("onValueChange", NEW_DAY);
  await answer("onValueChange", NEW_TIME);

  expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
    [{ mode: "date", value: VALUE }],
    [{ mode: "time", value: NEW_DAY }],
  ]);
  expect(props.onPick.mock.calls).toEqual([[NEW_TIME]]);
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test("Android picks nothing when the time is dismissed", async () => {
  const { onPick, onClose } = open("android");
  await answer("onValueChange", NEW_DAY);
  await answer("onDismiss");
  expect([onPick.mock.calls.length, onClose.mock.calls.length]).toEqual([0, 1]);
});

test("iOS hands its picker and the date so far to the app's sheet", () => {
  const { inSheet } = open("ios");
  fireEvent(screen.root, "valueChange", {}, NEW_TIME);
  expect(inSheet.mock.lastCall[1]).toBe(NEW_TIME);
});
