/** Linking an expense to a date: in one tap on the date's own day, or from a list. */
import { Chip, ChipRow } from '@/components/Chip';
import { Select } from '@/components/Select';
import { useLinkableDates } from '@/hooks/dates/linking';
import { useText } from '@/locales';

const MOST_OFFERS = 3;

function useLink({ values, set }) {
  const dates = useLinkableDates(values.on, values.dateEventId);
  const find = (id) => dates.find((date) => date.id === id);
  return {
    dates,
    // A link to a date that was deleted counts as none.
    linkedId: find(values.dateEventId)?.id ?? null,
    link: (id) => set({ dateEventId: id }),
  };
}

/** A chip for each date on the expense's day. */
export function DateOffers({ form }) {
  const { t } = useText();
  const { dates, linkedId, link } = useLink(form);
  const offers = dates.filter(({ sameDay }) => sameDay).slice(0, MOST_OFFERS);
  if (offers.length === 0) return null;
  return (
    <ChipRow>
      {offers.map(({ id, title }) => (
        <Chip
          key={id}
          icon="link"
          label={t('wallet.linkTo', { title })}
          chosen={id === linkedId}
          onPress={() => link(id === linkedId ? null : id)}
        />
      ))}
    </ChipRow>
  );
}

/** The dates around the expense's day. */
export function DateLinkField({ form }) {
  const { t, formatDay } = useText();
  const { dates, linkedId, link } = useLink(form);
  const options = dates.map(({ id, title, day }) => ({
    value: id,
    label: day ? `${formatDay(day)} · ${title}` : title,
  }));
  return (
    <Select
      label={t('wallet.linkedDate')}
      options={[{ value: null, label: t('common.none') }, ...options]}
      value={linkedId}
      error={form.errors.dateEventId}
      onChange={link}
    />
  );
}
