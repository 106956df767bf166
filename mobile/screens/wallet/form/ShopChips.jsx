/** Recent shops, on one line. A chip sets the note and the category that the shop last had. */
import { countCharacters, shorten } from '@couple-wallet/core/text';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { SPACE } from '@/constants/layout';
import { useCategories } from '@/hooks/wallet/categories';
import { useRecentShops } from '@/hooks/wallet/entryForm';
import { useText } from '@/locales';

const LONGEST = 20;

const clip = (note) => (countCharacters(note) > LONGEST ? `${shorten(note, LONGEST - 1)}…` : note);

export function ShopChips({ form }) {
  const { t } = useText();
  const shops = useRecentShops();
  const categories = useCategories();
  const typed = form.values.note;
  // A note that was typed is never replaced by a stray tap.
  const isTyped = typed !== '' && !shops.some(({ note }) => note === typed);
  if (shops.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('wallet.recentShops')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {shops.map(({ note, categoryId }) => (
        <Chip
          key={note}
          label={clip(note)}
          icon="time-outline"
          tint={note === typed ? categories.find(categoryId).tint : undefined}
          chosen={note === typed}
          disabled={isTyped}
          onPress={() => form.set(note === typed ? { note: '' } : { note, categoryId })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, marginHorizontal: -SPACE.xl, marginVertical: -SPACE.sm },
  chips: { paddingHorizontal: SPACE.xl, gap: SPACE.sm },
});
