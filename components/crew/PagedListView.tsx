import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import type { PagedList } from "@/lib/crew/paged-list";
import { useTheme } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";

import { listStyles } from "./list-styles";
import { QueryStateCard } from "./QueryStateCard";

/** Within this distance of the top, a new item pushes the others down and is seen at once. */
const TOP_OFFSET_THRESHOLD = 80;

type PagedListViewProps<Item> = Pick<
  FlashListProps<Item>,
  "renderItem" | "keyExtractor" | "getItemType" | "extraData"
> & {
  list: PagedList<Item>;
  header?: ReactElement;
  emptyState: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
};

function ListFooter<Item>({
  query,
}: Pick<PagedList<Item>, "query">): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  if (query.isError && !query.isFetching) {
    return (
      <Banner
        message={t("crew.errors.olderFailed")}
        tint="warning"
        action={{
          label: t("common.retry"),
          onPress: () => void query.fetchNextPage(),
        }}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

/** A newest-first list that loads older pages as it scrolls. */
export function PagedListView<Item>({
  list: { query, items },
  header,
  emptyState,
  ...props
}: PagedListViewProps<Item>): ReactNode {
  const [isAtTop, setIsAtTop] = useState(true);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  /** Waits for a running refetch, because FlashList reports each end only once. */
  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      {...props}
      data={items}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data ? emptyState : <QueryStateCard query={query} />
      }
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onScroll={({ nativeEvent }) =>
        setIsAtTop(nativeEvent.contentOffset.y < TOP_OFFSET_THRESHOLD)
      }
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
