import { icons } from "@/lib/theme/icons";
import type { Tutorial } from "@/lib/tutorial/tutorial";

export const FORMATION_TUTORIAL: Tutorial = {
  id: "formation",
  nameKey: "player.formation",
  steps: [
    {
      target: "formation.stage",
      icon: icons.move,
      titleKey: "formation.tutorial.stage.title",
      bodyKey: "formation.tutorial.stage.body",
    },
    {
      target: "formation.keyframes",
      icon: icons.hold,
      titleKey: "formation.tutorial.keyframes.title",
      bodyKey: "formation.tutorial.keyframes.body",
    },
    {
      target: "formation.transport",
      icon: icons.playCircle,
      titleKey: "formation.tutorial.transport.title",
      bodyKey: "formation.tutorial.transport.body",
    },
  ],
};

export const DANCERS_TUTORIAL: Tutorial = {
  id: "dancers",
  nameKey: "formation.dancers.title",
  steps: [
    {
      target: "formation.dancerCount",
      icon: icons.crew,
      titleKey: "formation.tutorial.dancers.title",
      bodyKey: "formation.tutorial.dancers.body",
    },
  ],
};
