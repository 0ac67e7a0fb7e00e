import { DeviceDateTimePicker } from "@/lib/services/device/date-time-picker";
import { deviceSocketFactory } from "@/lib/services/device/socket-factory";
import type { CrewServices } from "@/lib/services/groups/crew";

export const crewServices: CrewServices = {
  socketFactory: deviceSocketFactory,
  DateTimePicker: DeviceDateTimePicker,
};
