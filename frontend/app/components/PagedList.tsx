import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { colours, space } from '../../constants/theme';
import type { LoadedList } from '../hooks/useRoute';
import { common } from '../i18n/common';
import { Button } from './Button';
import { EmptyState, NotLoaded, type EmptyStateProps } from './States';

export type ListHandle<Item> = FlashListRef<Item>;

export function usePullToRefresh(reload: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  function refresh() {
    setRefreshing(true);
    void reload().finally(() => setRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      colors={[colours.brand]}
      tintColor={colours.brand}
    />
  );
}

interface Props<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'onScroll' | 'testID'> {
  list: LoadedList<Item>;
  /** Rows are recycled: state inside one must not outlive its item. */
  renderItem(item: Item): ReactElement | null;
  empty: EmptyStateProps | null;
  header?: ReactNode;
  /** Keeps the row that is being read in place when rows are added above it. */
  holdsPosition?: boolean;
  ref?: Ref<ListHandle<Item>>;
}

const keyOf = (item: string | { id: string }) => (typeof item === 'string' ? item : item.id);

/** A long list with its skeleton, empty and failed states, that pulls to refresh and pages. */
export function PagedList<Item extends string | { id: string }>({
  list,
  renderItem,
  empty,
  header,
  holdsPosition,
  ...props
}: Props<Item>) {
  const { items, failure, hasMore, loadMore } = list;
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <View style={styles.row}>{renderItem(item)}</View>,
    [renderItem],
  );
  const more = failure ? (
    <Button compact look="outlined" label={common('retry')} onPress={loadMore} />
  ) : (
    <ActivityIndicator color={colours.brand} aria-label={common('loading')} />
  );
  return (
    <FlashList
      data={items}
      renderItem={renderRow}
      keyExtractor={keyOf}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      refreshControl={usePullToRefresh(list.reload)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: !holdsPosition }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <View style={styles.row}>
          {items ? empty && <EmptyState {...empty} /> : <NotLoaded {...list} />}
        </View>
      }
      ListFooterComponent={<View style={styles.footer}>{hasMore && more}</View>}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingBottom: space.sm },
  header: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
  // Tall enough for the last row to clear a floating button.
  footer: { minHeight: 80, alignItems: 'center', justifyContent: 'center' },
});
