import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StateCard } from "@/components/ui/StateCard";
import {
  findInviteCodeProblem,
  normalizeInviteCode,
} from "@/lib/crew/invite-code";
import { useJoinByCode } from "@/lib/crew/use-join-by-code";
import { icons } from "@/lib/theme/icons";

import { CrewArtwork } from "./CrewArtwork";
import { InviteCodeTiles } from "./InviteCodeTiles";
import { INVALID_INVITE_TUTORIAL, JOIN_TUTORIAL } from "./tutorials";

function openCrewTab(): void {
  router.dismissTo("/crew");
}

/** An invite link asks first, because joining shows the user's handle to the crew. */
export function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ code: string }>();
  const code = normalizeInviteCode(params.code);
  const isCodeValid = findInviteCodeProblem(code) === null;
  const { joinCrew, isPending, error } = useJoinByCode(openCrewTab);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("crew.join.title")}
          leading="close"
          tutorial={isCodeValid ? JOIN_TUTORIAL : INVALID_INVITE_TUTORIAL}
        />
      }
    >
      {!isCodeValid ? (
        <StateCard
          title={t("crew.link.invalidTitle")}
          body={t("crew.link.invalidBody")}
          icon={icons.link}
          tint="warning"
        >
          <TutorialTarget name="crew.join.openCrew">
            <Button label={t("crew.link.openCrew")} onPress={openCrewTab} />
          </TutorialTarget>
        </StateCard>
      ) : (
        <StateCard
          title={t("crew.link.title")}
          body={t("crew.link.body")}
          artwork={<CrewArtwork />}
        >
          <InviteCodeTiles code={code} />
          {error ? <Banner message={error} /> : null}
          <TutorialTarget name="crew.join.submit">
            <Button
              label={t("crew.link.submit")}
              icon={icons.crew}
              isLoading={isPending}
              onPress={() => joinCrew(code)}
            />
          </TutorialTarget>
        </StateCard>
      )}
    </Screen>
  );
}
