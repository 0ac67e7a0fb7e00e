import { screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard } from "react-native";

import { renderInApp } from "@/test-support/render-app";

import { TextPromptSheet } from "./TextPromptSheet";

async function typeIntoPrompt(text) {
  const callbacks = { onSubmit: jest.fn(), onClose: jest.fn() };
  renderInApp(
    <TextPromptSheet
      title="Rename"
      label="Name"
      characterLimit={5}
      {...callbacks}
    />,
  );
  await userEvent.paste(screen.getByLabelText("Name"), text);
  return callbacks;
}

test("submits trimmed text", async () => {
  const { onSubmit } = await typeIntoPrompt(" Mambo ");
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(onSubmit).toHaveBeenCalledWith("Mambo");
});

test("counts an emoji as one character", async () => {
  await typeIntoPrompt("💃💃💃💃💃");
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("refuses text over the limit", async () => {
  await typeIntoPrompt("Montuno");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("asks before closing with unsaved text", async () => {
  await typeIntoPrompt("Mambo");
  await userEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("has VoiceOver speak the field's error", async () => {
  await typeIntoPrompt("Montuno");
  const errorText = screen.getByRole("alert").props.children;
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith(errorText, { queue: true });
});

test("takes the keyboard from a field under the sheet", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await typeIntoPrompt("Mambo");
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
