import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { librarySheetAtom } from "@/lib/library/library-sheet";
import { icons } from "@/lib/theme/icons";

/** A song whose summary is unreadable still counts toward the plan, so it must stay deletable. */
export function UnreadableSongRow({ songId }: { songId: string }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useSetAtom(librarySheetAtom);
  return (
    <Card>
      <ListRow
        title={t("library.unreadableSong.title")}
        subtitle={t("library.unreadableSong.body")}
        icon={icons.warning}
        tint="warning"
        trailing={
          <IconButton
            label={t("common.delete")}
            icon={icons.delete}
            variant="plain"
            onPress={() => openSheet({ type: "delete", songId })}
          />
        }
      />
    </Card>
  );
}
