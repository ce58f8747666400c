import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FlashList, type FlashListRef } from '@shopify/flash-list';

import type { PagedQueryResult } from '../hooks/usePagedQuery';
import type { QueryResult } from '../hooks/useServiceQuery';
import { SPACING } from '../theme';
import { QueryContent } from './QueryContent';
import { useBottomInset } from './Screen';

type PagedListProps<Item> = {
  query: QueryResult<Item[]> & Partial<PagedQueryResult<Item>>;
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  emptyContent: ReactElement;
};

/** A virtualized list of cards. Use it as the content of a `Screen` with `scrollable={false}`. */
export function PagedList<Item>({
  query,
  getItemKey,
  renderItem,
  header,
  emptyContent,
}: PagedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const bottomInset = useBottomInset();

  useEffect(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query.dataKey]);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={query.data}
      keyExtractor={getItemKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
      ListEmptyComponent={<QueryContent query={query}>{() => emptyContent}</QueryContent>}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      // When enabled, a record added at the top would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      // The keyboard covers the last rows of a search result.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom: SPACING.xs + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md, gap: SPACING.md } });
