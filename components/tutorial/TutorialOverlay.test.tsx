import { screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { icons } from "@/lib/theme/icons";
import { renderInApp } from "@/test-support/render-app";

import { TutorialOverlay } from "./TutorialOverlay";

const TUTORIAL = {
  id: "settings",
  nameKey: "common.tabs.settings",
  steps: [
    { icon: icons.info, titleKey: "common.save", bodyKey: "common.today" },
    { icon: icons.info, titleKey: "common.rename", bodyKey: "common.today" },
  ],
};

test("hides a keyboard that opens after the tutorial", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  renderInApp(<TutorialOverlay tutorial={TUTORIAL} />);
  expect(dismissKeyboard).not.toHaveBeenCalled();

  useKeyboardState.mockReturnValueOnce(true);
  screen.rerender(<TutorialOverlay tutorial={TUTORIAL} />);
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("has VoiceOver speak the next step", async () => {
  renderInApp(<TutorialOverlay tutorial={TUTORIAL} />);
  await userEvent.press(screen.getByRole("button", { name: "Next" }));
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith("Rename\nToday", { queue: true });
});
