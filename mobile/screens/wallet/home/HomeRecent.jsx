/** The latest entries, led by what the partner added, changed or deleted since the last look. */
import { formatYen } from '@couple-wallet/core/money';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { goToTab } from '@/hooks/navigation';
import { useRecentEntries } from '@/hooks/wallet/recent';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { EntryRow } from '../EntryRow';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

function RecentRow({ kind, entry, mark }) {
  const { t } = useText();
  const { partner } = useAccount();
  const was = mark === 'changed' && entry.amountChangedBy === partner?.id && entry.earlierAmount;
  const deleted = {
    onPress: undefined,
    tint: undefined,
    accessible: true,
    titleStyle: styles.gone,
  };
  return (
    <EntryRow kind={kind} entry={entry} {...(mark === 'deleted' && deleted)}>
      {mark && (
        <Text variant="label" tone={mark === 'added' ? 'link' : 'warning'}>
          {joined(
            t(`home.recent.${mark}`, { name: partner?.displayName }),
            was && t('home.recent.was', { amount: formatYen(was) }),
          )}
        </Text>
      )}
    </EntryRow>
  );
}

export default function HomeRecent() {
  const { t } = useText();
  const rows = useRecentEntries();
  const [length, setLength] = useState(FIRST_ROWS);
  if (rows.length === 0) return null;
  const seeAll = (
    <Button label={t('home.recent.all')} variant="text" small onPress={() => goToTab('Wallet')} />
  );
  return (
    <Stack gap="sm">
      <SectionHeading title={t('home.recent.title')} action={seeAll} />
      {rows.slice(0, length).map((row) => (
        <RecentRow key={`${row.kind}/${row.entry.id}`} {...row} />
      ))}
      {rows.length > length && (
        <Button
          label={t('home.recent.more', { count: rows.length - length })}
          variant="text"
          onPress={() => setLength(length + MORE_ROWS)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ gone: { textDecorationLine: 'line-through' } });
