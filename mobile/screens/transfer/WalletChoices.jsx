/** The questions of a wallet import: who paid, the balance, and where the file's categories go. */
import { formatYen } from '@couple-wallet/core/money';
import { findCategoryNamed } from '@couple-wallet/core/wallet/categories';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Segmented } from '@/components/Segmented';
import { Select } from '@/components/Select';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { LEAVE_OUT, NEW_CATEGORY } from '@/hooks/transfer/walletPreview';
import { useCategories } from '@/hooks/wallet/categories';
import { useMembers } from '@/hooks/wallet/members';
import { useText } from '@/locales';

const CATEGORIES_AT_FIRST = 6;

/** Who paid, and whether the balance moves. Our own export names its payers, and always moves it. */
export function PayingChoices({ state, isOwn }) {
  const { t } = useText();
  const members = useMembers().map(({ id, displayName }) => ({ value: id, label: displayName }));
  const amount = formatYen(state.balanceChange, { signed: true });
  const moves = t('transfer.wallet.balanceMoves', { amount });
  if (isOwn) {
    return (
      <>
        {state.payers.map(({ name, id }, at) => (
          <Segmented
            key={at}
            hideLabel={false}
            label={name ? t('transfer.wallet.whoIs', { name }) : t('transfer.wallet.whoPaid')}
            options={members}
            value={id}
            onChange={(chosen) => state.setPayer(at, chosen)}
          />
        ))}
        <Notice text={moves} />
      </>
    );
  }
  return (
    <>
      <Segmented
        hideLabel={false}
        label={t('transfer.wallet.whoPaid')}
        options={members}
        value={state.payerId}
        onChange={state.setPayerId}
      />
      <Toggle
        label={t('transfer.wallet.keepBalance')}
        hint={state.keepsBalance ? t('transfer.wallet.keepBalanceHint') : moves}
        value={state.keepsBalance}
        onChange={state.setKeepsBalance}
      />
    </>
  );
}

/** Where each of the file's categories goes, the most used first. */
export function CategoryChoices({ state: { categories, rows, mapCategory } }) {
  const { t } = useText();
  const { all } = useCategories();
  const [showsAll, setShowsAll] = useState(false);
  const counts = categories.map(() => 0);
  for (const { category } of rows) if (category !== null) counts[category] += 1;
  const used = categories
    .map((category, position) => ({ ...category, position, count: counts[position] }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  if (used.length === 0) return null;
  const shown = showsAll ? used : used.slice(0, CATEGORIES_AT_FIRST);
  const optionsFor = ({ name, choice }) => [
    ...all
      .filter(({ id, archived }) => !archived || id === choice)
      .map(({ id, label }) => ({ value: id, label })),
    ...(name && !findCategoryNamed(all, name)
      ? [{ value: NEW_CATEGORY, label: t('transfer.wallet.newCategory') }]
      : []),
    { value: LEAVE_OUT, label: t('transfer.wallet.leaveOut') },
  ];
  return (
    <Stack gap="sm">
      <Text variant="heading" role="heading">
        {t('transfer.wallet.categories')}
      </Text>
      <Stack row wrap gap="sm" style={styles.grid}>
        {shown.map((category) => (
          <Select
            key={category.position}
            label={t('transfer.wallet.categoryRows', {
              name: category.name || t('transfer.wallet.noCategory'),
              count: category.count,
            })}
            options={optionsFor(category)}
            value={category.choice}
            onChange={(choice) => mapCategory(category.position, choice)}
            style={styles.cell}
          />
        ))}
      </Stack>
      {shown.length < used.length && (
        <Button
          variant="text"
          small
          label={t('transfer.showMore', { count: used.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-end' },
  cell: { flexGrow: 1, flexBasis: 160 },
});
