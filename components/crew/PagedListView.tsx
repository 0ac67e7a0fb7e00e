import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useSetAtom } from "jotai";
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { useErrorMessage } from "@/lib/api/use-error-message";
import type { PagedList } from "@/lib/crew/paged-list";
import { useNow } from "@/lib/crew/use-now";
import { useTheme } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";
import { toastAtom } from "@/lib/ui/toast";

import { listStyles } from "./list-styles";
import { QueryStateCard } from "./QueryStateCard";

type HeaderRow = { headerElement: ReactElement };
export type Row<Item> = Item | HeaderRow;

type PagedListViewProps<Item> = {
  list: PagedList<Item>;
  /** Must be stable, or every visible row renders again with the list. */
  renderItem: (item: Item) => ReactElement;
  getKey: (item: Item) => string;
  /** Rows of one type are recycled for each other. */
  getType?: (item: Item) => string;
  header?: ReactNode;
  emptyState: ReactNode;
  ref?: Ref<FlashListRef<Row<Item>>>;
};

const HEADER_KEY = "header";

function isHeader(row: object): row is HeaderRow {
  return "headerElement" in row;
}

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
export function PagedListView<Item extends object>({
  list: { query, items },
  renderItem,
  getKey,
  getType,
  header,
  emptyState,
  ref,
}: PagedListViewProps<Item>): ReactNode {
  const getErrorMessage = useErrorMessage();
  const showToast = useSetAtom(toastAtom);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showToast({ message: getErrorMessage(error), isError: true });
  }

  /** After a failure only the footer's button retries, since each render can report the end again. */
  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage || query.isError) return;
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const renderRow = useCallback(
    ({ item: row }: { item: Row<Item> }) =>
      isHeader(row) ? row.headerElement : renderItem(row),
    [renderItem],
  );

  // FlashList keeps the first visible row in place. With the header as a row, a new item
  // comes into view at the top of the list, and moves nothing for a user who has scrolled.
  const headerElement = (
    <View style={styles.header}>
      {header}
      {items.length === 0 &&
        (query.data ? emptyState : <QueryStateCard query={query} />)}
    </View>
  );

  return (
    <FlashList<Row<Item>>
      ref={ref}
      data={[{ headerElement }, ...items]}
      renderItem={renderRow}
      keyExtractor={(row) => (isHeader(row) ? HEADER_KEY : getKey(row))}
      getItemType={(row) => (isHeader(row) ? HEADER_KEY : getType?.(row))}
      extraData={useNow()}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...listStyles.content, paddingTop: 0 },
  header: { paddingTop: spacing.xs },
  spinner: { padding: spacing.lg },
});
