import { icons } from "@/lib/theme/icons";
import type { Tutorial } from "@/lib/tutorial/tutorial";

export const ADD_VIDEO_TUTORIAL: Tutorial = {
  id: "addVideo",
  nameKey: "video.title",
  steps: [
    {
      target: "video.link",
      icon: icons.link,
      titleKey: "video.tutorial.link.title",
      bodyKey: "video.tutorial.link.body",
    },
    {
      target: "video.intro.grid",
      icon: icons.grid,
      titleKey: "video.tutorial.grids.title",
      bodyKey: "video.tutorial.grids.body",
    },
  ],
};

export const TAP_TUTORIAL: Tutorial = {
  id: "tapTempo",
  nameKey: "video.tap.tempo",
  steps: [
    {
      target: "tap.pad",
      icon: icons.tap,
      titleKey: "video.tutorial.pad.title",
      bodyKey: "video.tutorial.pad.body",
    },
    {
      target: "tap.tempo",
      icon: icons.speed,
      titleKey: "video.tutorial.along.title",
      bodyKey: "video.tutorial.along.body",
    },
  ],
};
