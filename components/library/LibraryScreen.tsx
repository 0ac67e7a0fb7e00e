import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import {
  isLibraryEmptyAtom,
  isSearchAvailableAtom,
} from "@/lib/library/library-items";
import { librarySheetAtom } from "@/lib/library/library-sheet";
import { removeStrayFiles } from "@/lib/library/song-files";
import { useServices } from "@/lib/services/services";
import { icons } from "@/lib/theme/icons";

import { EmptyLibrary } from "./EmptyLibrary";
import { LibrarySheets } from "./LibrarySheets";
import { SearchField } from "./SearchField";
import { SongList } from "./SongList";
import { ADD_BUTTON_TARGET, LIBRARY_TUTORIAL } from "./tutorials";
import { UnreadableDataNotice } from "./UnreadableDataNotice";

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const isEmpty = useAtomValue(isLibraryEmptyAtom);
  const isSearchAvailable = useAtomValue(isSearchAvailableAtom);
  const openSheet = useSetAtom(librarySheetAtom);

  useEffect(() => {
    void removeStrayFiles(fileStore);
  }, [fileStore]);

  const addButton = (
    <TutorialTarget name={ADD_BUTTON_TARGET}>
      <IconButton
        label={t("library.add.title")}
        icon={icons.add}
        variant="primary"
        onPress={() => openSheet({ type: "add" })}
      />
    </TutorialTarget>
  );
  const header = (
    <>
      <ScreenHeader
        title={t("library.title")}
        leading="logo"
        actions={addButton}
        tutorial={LIBRARY_TUTORIAL}
      />
      <UnreadableDataNotice />
      {isSearchAvailable && <SearchField />}
    </>
  );
  return (
    <>
      <Screen header={header} isScrollable={isEmpty} isTab>
        {isEmpty ? <EmptyLibrary /> : <SongList />}
      </Screen>
      <LibrarySheets />
    </>
  );
}
