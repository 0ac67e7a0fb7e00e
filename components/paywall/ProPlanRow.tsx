import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Divider } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { FULL_DATE_FORMAT } from "@/lib/i18n/date-formats";
import { useFormatters } from "@/lib/i18n/formatters";
import type { Entitlement } from "@/lib/plan/entitlement";
import { useServices } from "@/lib/services/services";
import { icons } from "@/lib/theme/icons";
import { toastAtom } from "@/lib/ui/toast";

export function ProPlanRow({
  entitlement,
}: {
  entitlement: Entitlement;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { billing } = useServices();
  const showToast = useSetAtom(toastAtom);
  const { product, state, expiresAt } = entitlement;
  const isGrace = state === "grace";
  const status = expiresAt
    ? t(isGrace ? "plan.status.grace" : "plan.status.active", {
        date: formatDate(expiresAt, FULL_DATE_FORMAT),
      })
    : t("plan.status.undated");

  function openSubscriptions(): void {
    billing
      .openSubscriptions()
      .catch(() =>
        showToast({ message: t("plan.storeUnavailable"), isError: true }),
      );
  }

  return (
    <>
      <ListRow
        title={t(`plan.status.${product}`)}
        subtitle={status}
        icon={isGrace ? icons.warning : icons.pro}
        tint={isGrace ? "danger" : "warning"}
      />
      <Divider />
      <ListRow
        title={t("plan.manage")}
        icon={icons.settings}
        tint="neutral"
        trailingIcon={icons.external}
        onPress={openSubscriptions}
      />
    </>
  );
}
