/** One tap that makes an expense a date of its day, with that cost. */
import { EVENT_LIMITS } from '@couple-wallet/core/calendar/defaults';
import { shorten } from '@couple-wallet/core/text';
import { isCorrection } from '@couple-wallet/core/wallet/totals';
import { Chip } from '@/components/Chip';
import { makeDateFrom } from '@/hooks/dates/changes';
import { showUndo, tellIfRefused } from '@/hooks/toasts';
import { useCategories } from '@/hooks/wallet/categories';
import { useText } from '@/locales';

/** `onMade` gets the date's id. An expense that is linked already, or a correction, has no chip. */
export function DateFromExpense({ expense, onMade }) {
  const { t } = useText();
  const categories = useCategories();
  if (!expense || expense.dateEventId || isCorrection(expense)) return null;

  async function make() {
    const words = expense.note.trim() || categories.find(expense.categoryId).label;
    const title = shorten(words, EVENT_LIMITS.title);
    const made = await makeDateFrom(expense, title);
    if (!tellIfRefused(made)) return;
    showUndo(t('dates.madeFromExpense', { title }), made.undo);
    onMade?.(made.result);
  }

  return <Chip label={t('dates.fromExpense')} icon="heart-outline" onPress={make} />;
}
