import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { RefreshControlProps } from 'react-native';
import { spacing } from '../../theme';
import { ListCardItem } from './ListCard';
import { useContentPadding } from './Screen';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item, index: number): ReactNode;
  /** Scrolls with the list, above the card. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces the card when `items` is empty. */
  emptyState?: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A virtualized list that looks like one card. Its screen needs `isScrollable={false}`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  refreshControl,
}: CardListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item, index)}
        </ListCardItem>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      initialNumToRender={12}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { gap: spacing.md, marginTop: spacing.md },
});
