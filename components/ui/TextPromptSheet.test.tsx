import { screen, userEvent } from "@testing-library/react-native";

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
