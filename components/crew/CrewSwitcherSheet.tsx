import { useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { selectedCrewIdAtom, useCrews } from "@/lib/crew/crew-queries";
import type { Crew } from "@/lib/crew/crew-types";
import { useRequireConnection } from "@/lib/crew/use-crew-actions";
import { icons } from "@/lib/theme/icons";

import { CreateCrewSheet } from "./CrewNameSheets";
import { InviteCodeForm } from "./InviteCodeForm";

type CrewSwitcherSheetProps = { crew: Crew; onClose: () => void };

export function CrewSwitcherSheet({
  crew,
  onClose,
}: CrewSwitcherSheetProps): ReactNode {
  const { t } = useTranslation();
  const crews = useCrews().data ?? [];
  const selectCrew = useSetAtom(selectedCrewIdAtom);
  const requireConnection = useRequireConnection();
  const [step, setStep] = useState<"list" | "create" | "join">("list");

  if (step === "create") return <CreateCrewSheet onClose={onClose} />;
  if (step === "join") {
    return (
      <Sheet key={step} title={t("crew.join.title")} onClose={onClose}>
        <InviteCodeForm autoFocus onJoined={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("crew.switcher.title")} onClose={onClose}>
      <ListCard role="radiogroup" aria-label={t("crew.switcher.title")}>
        {crews.map(({ id, name, memberCount }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t("crew.memberCount", { count: memberCount })}
            leading={<Avatar handle={name} />}
            isSelected={id === crew.id}
            onPress={() => {
              onClose();
              selectCrew(id);
            }}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          title={t("crew.create.title")}
          icon={icons.add}
          onPress={() => requireConnection(() => setStep("create"))}
        />
        <ListRow
          title={t("crew.join.title")}
          icon={icons.invite}
          onPress={() => requireConnection(() => setStep("join"))}
        />
      </ListCard>
    </Sheet>
  );
}
