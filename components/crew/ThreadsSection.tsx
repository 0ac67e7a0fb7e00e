import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDescribeSong } from "@/components/library/SongFacts";
import { Button } from "@/components/ui/Button";
import { StateCard } from "@/components/ui/StateCard";
import type { Thread } from "@/lib/crew/crew-types";
import type { PagedList } from "@/lib/crew/paged-list";
import { openThread } from "@/lib/crew/thread-navigation";
import { allSongsAtom } from "@/lib/library/song-store";
import { icons } from "@/lib/theme/icons";

import { PagedListView } from "./PagedListView";
import { SectionActionHeader } from "./SectionActionHeader";
import { SongPickerSheet } from "./SongPickerSheet";
import { ThreadRow } from "./ThreadRow";

const renderThread = (thread: Thread) => <ThreadRow thread={thread} />;
const getThreadKey = (thread: Thread): string => thread.threadKey;

function NewThreadSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const describeSong = useDescribeSong();
  return (
    <SongPickerSheet
      title={t("crew.threads.new")}
      body={t("crew.threads.pickBody")}
      rows={useAtomValue(allSongsAtom).map((song) => ({
        key: song.id,
        song,
        title: song.title,
        subtitle: describeSong(song),
        onSelect: () => openThread(song.fingerprint),
      }))}
      emptyState={
        <StateCard
          title={t("crew.threads.noSongsTitle")}
          body={t("crew.threads.noSongsBody")}
          icon={icons.library}
          tint="teal"
        />
      }
      onClose={onClose}
    />
  );
}

export function ThreadsSection({
  list,
}: {
  list: PagedList<Thread>;
}): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const newThreadAction = {
    label: t("crew.threads.new"),
    icon: icons.add,
    onPress: () => setIsPicking(true),
  };
  return (
    <>
      <PagedListView
        list={list}
        renderItem={renderThread}
        getKey={getThreadKey}
        header={
          list.items.length > 0 && (
            <SectionActionHeader
              title={t("crew.threads.section")}
              action={newThreadAction}
            />
          )
        }
        emptyState={
          <StateCard
            title={t("crew.threads.emptyTitle")}
            body={t("crew.threads.emptyBody")}
            icon={icons.thread}
            tint="teal"
          >
            <Button {...newThreadAction} />
          </StateCard>
        }
      />
      {isPicking && <NewThreadSheet onClose={() => setIsPicking(false)} />}
    </>
  );
}
