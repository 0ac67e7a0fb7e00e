export type PlayerServices = object;
