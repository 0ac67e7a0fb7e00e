import { createContext, use } from "react";

import type { AccountServices } from "./groups/account";
import type { CrewServices } from "./groups/crew";
import type { LibraryServices } from "./groups/library";
import type { NotesServices } from "./groups/notes";
import type { PlayerServices } from "./groups/player";
import type { VideoServices } from "./groups/video";

/** Whatever needs a phone or an outside party. */
export type Adapters = LibraryServices &
  PlayerServices &
  NotesServices &
  AccountServices &
  CrewServices &
  VideoServices;

/** An entry point supplies these to the root component. */
export type Services = Adapters & {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services)
    throw new Error("useServices requires a ServicesContext provider");
  return services;
}
