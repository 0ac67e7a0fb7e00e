import type { CrewServices } from "@/lib/services/groups/crew";

export const crewServices: CrewServices = {};
