/** Searching every entry by words, amount, category and payer. */
import { parseYen } from '@couple-wallet/core/money';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { Select } from '@/components/Select';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/layout';
import { useCategories } from '@/hooks/wallet/categories';
import { useMembers } from '@/hooks/wallet/members';
import { useText } from '@/locales';
import { FoundEntries } from './FoundEntries';
import { Pair } from './Pair';

const NO_FILTERS = { least: '', most: '', categoryId: null, payerId: null };

function Filters({ filters, onChange }) {
  const { t } = useText();
  const any = { value: null, label: t('wallet.search.any') };
  const categories = useCategories().all.map(({ id, label }) => ({ value: id, label }));
  const payers = useMembers().map(({ id, displayName }) => ({ value: id, label: displayName }));
  const field = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const bound = (name) => (
    <Field
      label={t(`wallet.search.${name}`)}
      prefix="¥"
      inputMode="numeric"
      error={Number.isNaN(parseYen(filters[name])) && t('errors.not_whole_yen')}
      {...field(name)}
    />
  );
  return (
    <>
      <Pair>
        <Select
          label={t('wallet.category')}
          options={[any, ...categories]}
          {...field('categoryId')}
        />
        <Select label={t('wallet.payer')} options={[any, ...payers]} {...field('payerId')} />
      </Pair>
      <Pair>
        {bound('least')}
        {bound('most')}
      </Pair>
    </>
  );
}

export default function SearchSheet() {
  const { t } = useText();
  const [words, setWords] = useState('');
  // Null while the filters are put away, so that none applies unseen.
  const [filters, setFilters] = useState(null);
  const { least, most, ...choices } = filters ?? NO_FILTERS;
  const query = {
    ...choices,
    words: useDeferredValue(words),
    least: parseYen(least),
    most: parseYen(most),
  };
  return (
    <Sheet title={t('wallet.search.title')} scroll={false}>
      <Stack row gap="xs" style={styles.bar}>
        <Field
          label={t('wallet.search.words')}
          hideLabel
          placeholder={t('wallet.search.words')}
          icon="search"
          inputMode="search"
          autoFocus
          value={words}
          onChange={setWords}
          style={styles.words}
        />
        <IconButton
          label={t(filters ? 'wallet.search.clearFilters' : 'wallet.search.filters')}
          icon={filters ? 'funnel' : 'funnel-outline'}
          tone="link"
          onPress={() => setFilters(filters ? null : NO_FILTERS)}
        />
      </Stack>
      <FoundEntries query={query} emptyText={t('wallet.search.none')}>
        {filters && <Filters filters={filters} onChange={setFilters} />}
      </FoundEntries>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.xs },
  words: { flex: 1 },
});
