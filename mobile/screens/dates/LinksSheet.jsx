/** Links and unlinks several expenses at once, with those of the date's own days first. */
import { formatYen, sumYen } from '@couple-wallet/core/money';
import { SectionList, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { linkedDateOf, useLinkCandidates } from '@/hooks/dates/candidates';
import { linkExpenses } from '@/hooks/dates/changes';
import { useForm } from '@/hooks/form';
import { readRecord } from '@/hooks/records';
import { useText } from '@/locales';
import { EntryRow } from '../wallet/EntryRow';
import { SurpriseLinkNotice } from './SurpriseNotice';
import { withDate } from './withDate';
import { titleOf } from './wording';

const GROUPS = ['ownDays', 'elsewhere', 'others'];

const stillThere = (ids) => ids.map((id) => readRecord('expenses', id)).filter(Boolean);

function ExpenseChoice({ expense, chosen, isOurs, onToggle }) {
  const text = useText();
  const other = !isOurs && linkedDateOf(expense);
  return (
    <EntryRow
      kind="expenses"
      entry={expense}
      role="checkbox"
      aria-checked={chosen}
      icon={chosen ? 'checkmark-circle' : 'ellipse-outline'}
      tint={chosen ? 'green' : undefined}
      onPress={onToggle}
    >
      {other && (
        <Text variant="caption" tone="warning">
          {text.t('dates.linkedTo', { title: titleOf(other, text) })}
        </Text>
      )}
    </EntryRow>
  );
}

export default withDate(function LinksSheet({ date, view, close }) {
  const { t } = useText();
  const candidates = useLinkCandidates(date, view);
  const before = candidates.linked.map(({ id }) => id).sort();
  const form = useForm({
    initial: { ids: before },
    onSubmit: ({ ids }) =>
      linkExpenses(date, {
        link: ids.filter((id) => !before.includes(id)),
        unlink: before.filter((id) => !ids.includes(id)),
      }),
    onDone: () => close(),
  });
  const { ids } = form.values;
  const toggle = (id) =>
    form.set({ ids: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id].sort() });
  const sections = GROUPS.map((key) => ({ key, data: candidates[key] })).filter(
    ({ data }) => data.length > 0,
  );
  return (
    <Sheet title={t('dates.linkExpenses')} form={form} scroll={false}>
      <Text variant="label" center aria-live="polite" style={styles.sum}>
        {t('dates.chosenSum', { count: ids.length, total: formatYen(sumYen(stillThere(ids))) })}
      </Text>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <SectionHeading title={t(`dates.linkGroups.${section.key}`)} />
        )}
        renderItem={({ item }) => (
          <ExpenseChoice
            expense={item}
            chosen={ids.includes(item.id)}
            isOurs={before.includes(item.id)}
            onToggle={() => toggle(item.id)}
          />
        )}
        ListHeaderComponent={<SurpriseLinkNotice dateEventId={date.id} several />}
        ListEmptyComponent={<EmptyState icon="receipt" text={t('dates.nothingToLink')} />}
        ListFooterComponent={
          <Button label={t('dates.lookFurther')} variant="text" onPress={candidates.lookFurther} />
        }
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  sum: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.sm },
  list: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg, gap: SPACE.sm },
});
