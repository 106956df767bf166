/** A preview whose items can be searched and ticked. */
import { foldForSearch } from '@couple-wallet/core/text';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { useText } from '@/locales';

/** From this many items on, a preview has a search field. */
export const SEARCH_FROM = 8;

/** The items whose `textOf` holds what was searched for. */
export function matching(items, search, textOf) {
  const wanted = foldForSearch(search.trim());
  return wanted ? items.filter((item) => foldForSearch(textOf(item)).includes(wanted)) : items;
}

/** A row that is a checkbox. `ticked` may be 'mixed', and `remarks` stand under its note. */
export function TickRow({ ticked, remarks = [], ...row }) {
  const icon = ticked === 'mixed' ? 'remove-circle' : ticked ? 'checkbox' : 'square-outline';
  return (
    <Row
      role="checkbox"
      aria-checked={ticked}
      icon={icon}
      tint={ticked ? 'blue' : undefined}
      {...row}
    >
      {remarks.filter(Boolean).map((remark) => (
        <Text key={remark} variant="caption" tone="warning">
          {remark}
        </Text>
      ))}
    </Row>
  );
}

/** A FlatList that fills a sheet. */
export function TickList({ searched, ...list }) {
  const { t } = useText();
  return (
    <FlatList
      ListEmptyComponent={searched ? <EmptyState text={t('transfer.noMatch')} /> : null}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg, gap: SPACE.sm },
});
