import type { CrewServices } from "@/lib/services/groups/crew";

import { BrowserDateTimePicker } from "../date-time-picker";

export const crewServices: CrewServices = {
  socketFactory: {
    // A browser cannot set a handshake's headers, so the dev server reads a subprotocol.
    openSocket: (url, token) => new WebSocket(url, ["bearer", token]),
  },
  DateTimePicker: BrowserDateTimePicker,
};
