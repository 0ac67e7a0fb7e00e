import Constants from "expo-constants";
import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { Touchable } from "@/components/ui/Touchable";
import { paywallRequestAtom } from "@/lib/plan/use-plan-gate";
import { LIGHT_COLORS } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/tokens";

import {
  fakeOutcomeAtom,
  fakeSubscriptionAtom,
  isFakeStoreAvailableAtom,
  isFakeStoreOpenAtom,
  isFakeStoreSlowAtom,
  setFakeSubscriptionState,
} from "./fakeBilling";

const OUTCOME_OPTIONS = [
  { value: "succeed", label: "Succeed" },
  { value: "pending", label: "Pending" },
  { value: "cancel", label: "Cancel" },
  { value: "fail", label: "Fail" },
] as const;

const STATE_OPTIONS = [
  { value: "active", label: "Active" },
  { value: "grace", label: "Grace" },
  { value: "expired", label: "Expired" },
] as const;

/** The fake store's switches. They open from the Paywall and from "Manage subscription". */
export function FakeStoreControl(): ReactNode {
  const [isOpen, setIsOpen] = useAtom(isFakeStoreOpenAtom);
  const isPaywallOpen = useAtomValue(paywallRequestAtom) !== null;
  if (isOpen) return <FakeStorePanel onClose={() => setIsOpen(false)} />;
  if (!isPaywallOpen) return null;
  return (
    <Touchable
      label="Test store"
      onPress={() => setIsOpen(true)}
      style={styles.opener}
    >
      <Badge label="Test store" tint="warning" />
    </Touchable>
  );
}

function FakeStorePanel({ onClose }: { onClose: () => void }): ReactNode {
  const [outcome, setOutcome] = useAtom(fakeOutcomeAtom);
  const [isAvailable, setIsAvailable] = useAtom(isFakeStoreAvailableAtom);
  const [isSlow, setIsSlow] = useAtom(isFakeStoreSlowAtom);
  const subscription = useAtomValue(fakeSubscriptionAtom);
  return (
    <View style={styles.scrim}>
      <Card isPadded role="dialog" aria-label="Test store">
        <Text variant="title">Test store</Text>
        <Text variant="bodyStrong">Next purchase</Text>
        <SegmentedControl
          label="Next purchase"
          options={OUTCOME_OPTIONS}
          value={outcome}
          onChange={setOutcome}
        />
        <Text variant="bodyStrong">Subscription</Text>
        <SegmentedControl
          label="Subscription"
          options={STATE_OPTIONS}
          value={subscription?.state ?? null}
          disabled={!subscription}
          onChange={setFakeSubscriptionState}
        />
        <View style={styles.row}>
          <Text variant="bodyStrong">Store available</Text>
          <Toggle
            label="Store available"
            isOn={isAvailable}
            onChange={setIsAvailable}
          />
        </View>
        <View style={styles.row}>
          <Text variant="bodyStrong">Slow prices</Text>
          <Toggle label="Slow prices" isOn={isSlow} onChange={setIsSlow} />
        </View>
        <Button label="Done" onPress={onClose} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  opener: {
    position: "absolute",
    top: Constants.statusBarHeight,
    left: "35%",
    right: "35%",
    alignItems: "center",
    padding: spacing.xs,
  },
  scrim: {
    ...StyleSheet.absoluteFill,
    justifyContent: "center",
    padding: spacing.lg,
    backgroundColor: LIGHT_COLORS.scrim,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
