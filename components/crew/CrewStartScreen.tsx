import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StateCard } from "@/components/ui/StateCard";
import { accountAtom } from "@/lib/account/account";
import { useRequireAccount } from "@/lib/account/use-require-account";
import { useCrews } from "@/lib/crew/crew-queries";
import { icons, type IconSymbol } from "@/lib/theme/icons";

import { CrewArtwork } from "./CrewArtwork";
import { CreateCrewSheet } from "./CrewNameSheets";
import { InviteCodeForm } from "./InviteCodeForm";
import { QueryStateCard } from "./QueryStateCard";
import { START_TUTORIAL } from "./tutorials";

const FEATURES = [
  { id: "notes", icon: icons.notes, tint: "violet" },
  { id: "threads", icon: icons.thread, tint: "teal" },
  { id: "calendar", icon: icons.calendar, tint: "red" },
] as const;

type IntroCardProps = { label: string; icon: IconSymbol; onPress: () => void };

function IntroCard(props: IntroCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StateCard
      title={t("crew.start.title")}
      body={t("crew.start.body")}
      artwork={<CrewArtwork />}
    >
      <TutorialTarget name="crew.start">
        <Button {...props} />
      </TutorialTarget>
    </StateCard>
  );
}

function SignedOutContent(): ReactNode {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  return (
    <>
      <IntroCard
        label={t("crew.start.signIn")}
        icon={icons.signIn}
        onPress={() => requireAccount()}
      />
      <ListCard>
        {FEATURES.map(({ id, icon, tint }) => (
          <ListRow
            key={id}
            title={t(`crew.start.featureTitles.${id}`)}
            subtitle={t(`crew.start.featureBodies.${id}`)}
            icon={icon}
            tint={tint}
          />
        ))}
      </ListCard>
    </>
  );
}

function NoCrewContent(): ReactNode {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <IntroCard
        label={t("crew.create.title")}
        icon={icons.add}
        onPress={() => requireAccount(() => setIsCreating(true))}
      />
      <SectionHeader title={t("crew.join.section")} />
      <Card isPadded>
        <TutorialTarget name="crew.start.join">
          <InviteCodeForm />
        </TutorialTarget>
      </Card>
      {isCreating && <CreateCrewSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}

/** Shown in place of the tab, or of a song's thread, while the user has no crew to show. */
export function CrewStartScreen({ isTab }: { isTab?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAtomValue(accountAtom) !== null;
  const query = useCrews();
  const isWaiting = isSignedIn && !query.data;
  return (
    <Screen
      isTab={isTab}
      header={
        <ScreenHeader
          title={t(isTab ? "common.tabs.crew" : "crew.thread.name")}
          leading={isTab ? "logo" : "back"}
          tutorial={isWaiting ? undefined : START_TUTORIAL}
        />
      }
    >
      {isWaiting ? (
        <QueryStateCard query={query} />
      ) : isSignedIn ? (
        <NoCrewContent />
      ) : (
        <SignedOutContent />
      )}
    </Screen>
  );
}
