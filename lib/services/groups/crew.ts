import type { ComponentType } from "react";

import type { DateTimePickerProps } from "@/lib/services/date-time-picker";
import type { SocketFactory } from "@/lib/services/socket-factory";

export type CrewServices = {
  socketFactory: SocketFactory;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
