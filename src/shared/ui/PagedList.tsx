import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {PagedData} from '../api/liveData';
import {useIsOffline} from '../lib/connection';
import {RADIUS, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Divider} from './Layout';
import {LiveContent} from './LiveContent';
import {Heading} from './Text';

interface PagedListProps<Item> {
  source: PagedData<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same title form one section. */
  getSectionTitle?: (item: Item) => string;
  /** `rows` joins the items of a section into one card. With `cards`, each item draws its own. */
  layout?: 'cards' | 'rows';
  header?: ReactElement;
  emptyState: ReactElement;
}

function JoinedRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactElement;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        {backgroundColor: colors.card, borderColor: colors.outline},
      ]}>
      <View style={styles.rowContent}>{children}</View>
      {!isLast && <Divider />}
    </View>
  );
}

/** A virtualized list with its loading, empty, error and offline states. */
export function PagedList<Item extends {id: string}>({
  source,
  renderItem,
  getSectionTitle,
  layout = 'cards',
  header,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const colors = useColors();
  const isOffline = useIsOffline();

  function isSectionBoundary(
    item: Item,
    adjacentItem: Item | undefined,
  ): boolean {
    return (
      !adjacentItem ||
      getSectionTitle?.(adjacentItem) !== getSectionTitle?.(item)
    );
  }

  function renderCell(items: Item[], item: Item, index: number): ReactElement {
    const isFirst = isSectionBoundary(item, items[index - 1]);
    return (
      <>
        {isFirst && getSectionTitle && (
          <Heading variant="body" weight="bold" style={styles.sectionTitle}>
            {getSectionTitle(item)}
          </Heading>
        )}
        {layout === 'rows' ? (
          <JoinedRow
            isFirst={isFirst}
            isLast={isSectionBoundary(item, items[index + 1])}>
            {renderItem(item)}
          </JoinedRow>
        ) : (
          <View style={styles.card}>{renderItem(item)}</View>
        )}
      </>
    );
  }

  return (
    <LiveContent source={source}>
      {items =>
        items.length === 0 && !header ? (
          emptyState
        ) : (
          <FlashList
            data={items}
            keyExtractor={item => item.id}
            renderItem={({item, index}) => renderCell(items, item, index)}
            ListHeaderComponent={
              header && <View style={styles.card}>{header}</View>
            }
            ListEmptyComponent={emptyState}
            ListFooterComponent={
              source.hasMore && !isOffline ? (
                <ActivityIndicator
                  color={colors.textSecondary}
                  style={styles.card}
                />
              ) : null
            }
            onEndReached={source.loadMore}
            // New items arrive at the top, where the default would keep them out of view.
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        )
      }
    </LiveContent>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  sectionTitle: {paddingBottom: SPACING.sm},
  card: {paddingBottom: SPACING.md},
  row: {paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1},
  rowContent: {paddingVertical: SPACING.md},
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
