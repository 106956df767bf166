/** Whose plan a date is: both partners', or one's own. */
import { ChipGroup } from '@/components/Chip';
import { usePeople } from '@/hooks/people';
import { useText } from '@/locales';

/** `value` is null for both, or a member's id. */
export function WhoField(field) {
  const { t } = useText();
  const { us, people } = usePeople();
  const options = [us, ...people].map(({ id, name, tint }) => ({ value: id, label: name, tint }));
  return <ChipGroup label={t('dates.fields.who')} options={options} {...field} />;
}
