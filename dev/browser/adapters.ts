import "./page.css";

import type { Adapters } from "@/lib/services/services";

import { accountServices } from "./groups/account";
import { crewServices } from "./groups/crew";
import { libraryServices } from "./groups/library";
import { notesServices } from "./groups/notes";
import { playerServices } from "./groups/player";
import { videoServices } from "./groups/video";

export const browserAdapters: Adapters = {
  ...libraryServices,
  ...playerServices,
  ...notesServices,
  ...accountServices,
  ...crewServices,
  ...videoServices,
};
