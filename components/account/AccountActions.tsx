import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { accountAtom, type Account } from "@/lib/account/account";
import { endSession, useSessionScope } from "@/lib/account/session";
import { icons } from "@/lib/theme/icons";

import { DeleteAccountSheet } from "./DeleteAccountSheet";

/** The Settings section with sign-out and deletion. It is empty when signed out. */
export function AccountActions(): ReactNode {
  const account = useAtomValue(accountAtom);
  return account && <SignedInActions account={account} />;
}

function SignedInActions({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const scope = useSessionScope();
  const [openSheet, setOpenSheet] = useState<"signOut" | "delete" | null>(null);
  const overline = account.handle ? `@${account.handle}` : account.email;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SectionHeader title={t("account.title")} />
      <ListCard>
        <ListRow
          title={t("account.signOut.action")}
          icon={icons.signOut}
          onPress={() => setOpenSheet("signOut")}
        />
        <ListRow
          title={t("account.delete.action")}
          icon={icons.delete}
          tint="danger"
          onPress={() => setOpenSheet("delete")}
        />
      </ListCard>
      {openSheet === "signOut" && (
        <ConfirmSheet
          overline={overline}
          title={t("account.signOut.title")}
          body={t("account.signOut.body")}
          confirmLabel={t("account.signOut.action")}
          onConfirm={() => endSession(scope)}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <DeleteAccountSheet overline={overline} onClose={closeSheet} />
      )}
    </>
  );
}
