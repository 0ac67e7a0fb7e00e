import { icons } from "@/lib/theme/icons";
import type { Tutorial } from "@/lib/tutorial/tutorial";

export const START_TUTORIAL: Tutorial = {
  id: "crewStart",
  nameKey: "common.tabs.crew",
  steps: [
    {
      target: "crew.start",
      icon: icons.crew,
      titleKey: "crew.tutorial.startTitle",
      bodyKey: "crew.tutorial.startBody",
    },
    {
      target: "crew.start.join",
      icon: icons.invite,
      titleKey: "crew.tutorial.joinTitle",
      bodyKey: "crew.tutorial.joinBody",
    },
  ],
};

export const CREW_TUTORIAL: Tutorial = {
  id: "crew",
  nameKey: "common.tabs.crew",
  steps: [
    {
      target: "crew.sections",
      icon: icons.thread,
      titleKey: "crew.tutorial.sectionsTitle",
      bodyKey: "crew.tutorial.sectionsBody",
    },
    {
      target: "crew.board.composer",
      icon: icons.attach,
      titleKey: "crew.tutorial.composerTitle",
      bodyKey: "crew.tutorial.composerBody",
    },
    {
      target: "crew.invite",
      icon: icons.invite,
      titleKey: "crew.tutorial.inviteTitle",
      bodyKey: "crew.tutorial.inviteBody",
    },
    {
      target: "crew.board.postMenu",
      icon: icons.shield,
      titleKey: "crew.tutorial.safetyTitle",
      bodyKey: "crew.tutorial.safetyBody",
    },
  ],
};

export const THREAD_TUTORIAL: Tutorial = {
  id: "thread",
  nameKey: "crew.thread.name",
  steps: [
    {
      target: "crew.thread.song",
      icon: icons.thread,
      titleKey: "crew.tutorial.threadTitle",
      bodyKey: "crew.tutorial.threadBody",
    },
    {
      target: "crew.thread.composer",
      icon: icons.attach,
      titleKey: "crew.tutorial.composerTitle",
      bodyKey: "crew.tutorial.composerBody",
    },
  ],
};

export const JOIN_TUTORIAL: Tutorial = {
  id: "join",
  nameKey: "crew.join.title",
  steps: [
    {
      target: "crew.join.submit",
      icon: icons.invite,
      titleKey: "crew.link.title",
      bodyKey: "crew.tutorial.startBody",
    },
  ],
};

export const INVALID_INVITE_TUTORIAL: Tutorial = {
  ...JOIN_TUTORIAL,
  steps: [
    {
      target: "crew.join.openCrew",
      icon: icons.invite,
      titleKey: "crew.join.section",
      bodyKey: "crew.tutorial.joinBody",
    },
  ],
};
