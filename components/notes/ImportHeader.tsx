import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { noteImportAtom } from "@/lib/notes/note-import";
import type { Tutorial } from "@/lib/tutorial/tutorial";

export function ImportHeader({ tutorial }: { tutorial?: Tutorial }): ReactNode {
  const { t } = useTranslation();
  const fileName = useAtomValue(noteImportAtom)?.fileName ?? undefined;
  return (
    <ScreenHeader
      title={t("notes.import.title")}
      subtitle={fileName}
      leading="close"
      tutorial={tutorial}
    />
  );
}
