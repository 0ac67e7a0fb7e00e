import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Button, Platform } from "react-native";

import { renderInApp } from "@/test-support/render-app";

import { DeviceDateTimePicker } from "./date-time-picker";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const VALUE = new Date(2027, 0, 14, 19, 0);
const PICKED_VALUE = new Date(2027, 0, 14, 20, 30);

afterEach(() => jest.restoreAllMocks());

function renderPicker() {
  const onChange = jest.fn();
  renderInApp(
    <DeviceDateTimePicker
      mode="time"
      label="Time"
      value={VALUE}
      onChange={onChange}
      renderButton={(openDialog) => (
        <Button title="Pick" onPress={openDialog} />
      )}
    />,
  );
  return onChange;
}

test("reports the value of the inline picker on iOS", () => {
  const onChange = renderPicker();
  fireEvent(screen.getByLabelText("Time"), "change", {
    nativeEvent: { timestamp: PICKED_VALUE.getTime() },
  });
  expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
});

test("opens a dialog on Android, in the device's clock format", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, "open")
    .mockImplementation(({ onValueChange }) => onValueChange({}, PICKED_VALUE));
  const onChange = renderPicker();
  fireEvent.press(screen.getByRole("button"));
  expect(openDialog).toHaveBeenCalledWith(
    expect.objectContaining({ mode: "time", value: VALUE, is24Hour: true }),
  );
  expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
});
