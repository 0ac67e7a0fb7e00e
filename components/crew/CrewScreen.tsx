import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { IconButton } from "@/components/ui/IconButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useSelectedCrew } from "@/lib/crew/crew-queries";
import type { Crew } from "@/lib/crew/crew-types";
import { useMembers } from "@/lib/crew/member-queries";
import { useThreads } from "@/lib/crew/thread-queries";
import { icons } from "@/lib/theme/icons";

import { BoardSection } from "./BoardSection";
import { CalendarSection } from "./CalendarSection";
import { CrewFrame } from "./CrewFrame";
import { CrewStartScreen } from "./CrewStartScreen";
import { InviteSheet } from "./InviteSheet";
import { MembersSection } from "./MembersSection";
import { ThreadsSection } from "./ThreadsSection";
import { CREW_TUTORIAL } from "./tutorials";

const SECTIONS = ["boards", "threads", "calendar", "members"] as const;
type Section = (typeof SECTIONS)[number];

function CrewHome({ crew }: { crew: Crew }): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>("boards");
  const [isInviting, setIsInviting] = useState(false);
  // Loaded before their sections open, so that those are also saved for offline use.
  const threadList = useThreads(crew.id);
  const membersQuery = useMembers(crew.id);
  const openInvite = (): void => setIsInviting(true);
  return (
    <CrewFrame
      crew={crew}
      title={crew.name}
      subtitle={t("crew.memberCount", { count: crew.memberCount })}
      leading="logo"
      tutorial={CREW_TUTORIAL}
      actions={
        <TutorialTarget name="crew.invite">
          <IconButton
            label={t("crew.invite.title")}
            icon={icons.invite}
            onPress={openInvite}
          />
        </TutorialTarget>
      }
      toolbar={
        <TutorialTarget name="crew.sections">
          <SegmentedControl
            role="tab"
            label={t("crew.sections.label")}
            options={SECTIONS.map((value) => ({
              value,
              label: t(`crew.sections.${value}`),
            }))}
            value={section}
            onChange={setSection}
          />
        </TutorialTarget>
      }
    >
      {section === "boards" && (
        <BoardSection crew={crew} onInvite={openInvite} />
      )}
      {section === "threads" && <ThreadsSection list={threadList} />}
      {section === "calendar" && <CalendarSection crew={crew} />}
      {section === "members" && (
        <MembersSection
          crew={crew}
          query={membersQuery}
          onInvite={openInvite}
        />
      )}
      {isInviting && (
        <InviteSheet crew={crew} onClose={() => setIsInviting(false)} />
      )}
    </CrewFrame>
  );
}

export function CrewScreen(): ReactNode {
  const crew = useSelectedCrew();
  if (!crew) return <CrewStartScreen isTab />;
  return <CrewHome key={crew.id} crew={crew} />;
}
