import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { QueryResult } from '@/hooks/queries/queryResult';
import { useDeferredResult } from '@/hooks/queries/useDeferredResult';
import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { HeaderOverlap } from './HeaderOverlap';
import { QueryView } from './QueryView';
import { RowDivider, SectionHeader } from './Section';

export interface ListSection<Item> {
  key: string;
  title?: string;
  detail?: string;
  items: Item[];
}

type Entry<Item> =
  | { type: 'header'; key: string; title: string; detail?: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> {
  result: QueryResult<ListSection<Item>[]>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the list, and stays in place while the list loads or is empty. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  onEndReached?: () => void;
}

function flattenSections<Item>(
  sections: ListSection<Item>[],
  getKey: (item: Item) => string,
): Entry<Item>[] {
  return sections.flatMap(({ key, title, detail, items }): Entry<Item>[] => {
    const rows = items.map((item, index): Entry<Item> => ({
      type: 'row',
      key: `${key}/${getKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && rows.length > 0 ? [{ type: 'header', key, title, detail }, ...rows] : rows;
  });
}

/** A virtualized list of Section-like cards, with its loading, empty, offline and error states. */
export function GroupedList<Item>({
  result: currentResult,
  getKey,
  renderRow,
  header,
  empty,
  skeleton,
  onEndReached,
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();
  const result = useDeferredResult(currentResult);
  const sections = result.status === 'ready' ? (result.data ?? []) : [];
  return (
    <FlashList
      data={flattenSections(sections, getKey)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === 'header' ? (
          <SectionHeader title={entry.title} detail={entry.detail} />
        ) : (
          <View style={[styles.row, entry.isFirst && styles.first, entry.isLast && styles.last]}>
            {!entry.isFirst && <RowDivider />}
            {renderRow(entry.item)}
          </View>
        )
      }
      ListHeaderComponent={
        header ? (
          <View style={styles.header}>
            <HeaderOverlap />
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <QueryView result={result} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      onEndReached={onEndReached}
      // By default FlashList keeps the scroll position, which hides a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
