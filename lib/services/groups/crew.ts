export type CrewServices = object;
