import { useQueryClient } from "@tanstack/react-query";
import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import {
  refreshCrew,
  useCrews,
  useIsCrewOffline,
} from "@/lib/crew/crew-queries";
import { useCrewRealtime } from "@/lib/crew/crew-realtime";
import type { Crew } from "@/lib/crew/crew-types";
import { useCrewErrorMessage } from "@/lib/crew/use-crew-actions";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

import { CrewSwitcherSheet } from "./CrewSwitcherSheet";

function ConnectionBanner({ crewId }: { crewId: string }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOffline = useIsCrewOffline();
  const errorMessage = useCrewErrorMessage()(useCrews().error);
  const message = isOffline ? t("crew.offline.banner") : errorMessage;
  if (!message) return null;
  return (
    <Banner
      message={message}
      tint="warning"
      icon={isOffline ? icons.offline : icons.warning}
      action={{
        label: t("common.retry"),
        icon: icons.refresh,
        onPress: () => void refreshCrew(queryClient, crewId),
      }}
    />
  );
}

type CrewFrameProps = ComponentProps<typeof ScreenHeader> & {
  crew: Crew;
  /** Stays under the header. */
  toolbar?: ReactNode;
  /** The part of the children's height that is the home indicator's, which the keyboard may cover. */
  bottomInset?: number;
  children: ReactNode;
};

/** What the Crew tab and a thread share: the socket, the switcher and the offline banner. */
export function CrewFrame({
  crew,
  toolbar,
  bottomInset = 0,
  children,
  ...headerProps
}: CrewFrameProps): ReactNode {
  const { t } = useTranslation();
  const [isSwitching, setIsSwitching] = useState(false);
  const titleAction = {
    label: t("crew.switcher.open", { name: crew.name }),
    onPress: () => setIsSwitching(true),
  };
  useCrewRealtime(crew.id);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.frame}
    >
      <Screen
        isTab
        isScrollable={false}
        header={<ScreenHeader {...headerProps} titleAction={titleAction} />}
      >
        <View style={styles.toolbar}>
          {toolbar}
          <ConnectionBanner crewId={crew.id} />
        </View>
        {children}
      </Screen>
      {isSwitching && (
        <CrewSwitcherSheet crew={crew} onClose={() => setIsSwitching(false)} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  toolbar: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: 6,
  },
});
