import type { ReactNode } from "react";

export type DateTimePickerProps = {
  mode: "date" | "time";
  label: string;
  value: Date;
  /** Only the part that `mode` names is meaningful, in the device's time zone. */
  onChange: (value: Date) => void;
  /** Draws the control on a platform whose picker is a dialog. */
  renderButton: (openDialog: () => void) => ReactNode;
};
