import type { ComponentType } from "react";

import { FormationBody } from "@/components/formation/FormationBody";
import { FormationHeader } from "@/components/formation/FormationHeader";
import { TapBody } from "@/components/video/tap/TapBody";
import { TapHeader } from "@/components/video/tap/TapHeader";
import type { PlayerMode } from "@/lib/playback/player-ui";

import { FullscreenBody } from "./fullscreen/FullscreenBody";
import { FullscreenVideoHeader } from "./fullscreen/FullscreenHeader";
import { PlayerBody } from "./PlayerBody";
import { PlayerHeader } from "./PlayerHeader";

/** What a mode draws above and below the video, which is absent for an audio song. */
type ModeView = { Header: ComponentType; Body: ComponentType };

export function getModeView(mode: PlayerMode): ModeView {
  switch (mode) {
    case "fullscreen":
      return { Header: FullscreenVideoHeader, Body: FullscreenBody };
    case "formation":
      return { Header: FormationHeader, Body: FormationBody };
    case "tap":
      return { Header: TapHeader, Body: TapBody };
    default:
      return { Header: PlayerHeader, Body: PlayerBody };
  }
}
