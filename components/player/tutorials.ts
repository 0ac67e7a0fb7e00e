import { icons } from "@/lib/theme/icons";
import type { Tutorial } from "@/lib/tutorial/tutorial";

export const PLAYER_TUTORIAL: Tutorial = {
  id: "player",
  nameKey: "player.tutorial.name",
  steps: [
    {
      target: "player.count",
      icon: icons.bolt,
      titleKey: "player.tutorial.count.title",
      bodyKey: "player.tutorial.count.body",
    },
    {
      target: "player.grid",
      icon: icons.countOne,
      titleKey: "player.tutorial.grid.title",
      bodyKey: "player.tutorial.grid.body",
    },
    {
      target: "player.tools",
      icon: icons.loop,
      titleKey: "player.tutorial.tools.title",
      bodyKey: "player.tutorial.tools.body",
    },
    {
      target: "player.transport",
      icon: icons.practice,
      titleKey: "player.tutorial.transport.title",
      bodyKey: "player.tutorial.transport.body",
    },
  ],
};

export const FULLSCREEN_TUTORIAL: Tutorial = {
  id: "fullscreen",
  nameKey: "player.fullscreen.open",
  steps: [
    {
      target: "fullscreen.steps",
      icon: icons.steps,
      titleKey: "player.fullscreen.tutorial.title",
      bodyKey: "player.fullscreen.tutorial.body",
    },
  ],
};

export const PRACTICE_TUTORIAL: Tutorial = {
  id: "practice",
  nameKey: "practice.title",
  steps: [
    {
      target: "practice.pattern",
      icon: icons.steps,
      titleKey: "practice.tutorial.pattern.title",
      bodyKey: "practice.tutorial.pattern.body",
    },
    {
      target: "practice.ramp",
      icon: icons.loop,
      titleKey: "practice.tutorial.drill.title",
      bodyKey: "practice.tutorial.drill.body",
    },
    {
      target: "practice.delay",
      icon: icons.headphones,
      titleKey: "practice.tutorial.delay.title",
      bodyKey: "practice.tutorial.delay.body",
    },
  ],
};
