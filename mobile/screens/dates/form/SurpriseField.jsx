/** The switch that makes a new date a surprise, or a word on why the partner will not see it. */
import { Notice } from '@/components/Notice';
import { Toggle } from '@/components/Toggle';
import { useDate } from '@/hooks/dates/calendar';
import { useIsMySecret } from '@/hooks/dates/secrets';
import { useText } from '@/locales';
import { useSurpriseWords } from '../SurpriseNotice';

/** `date` is the saved date, if there is one; `offered` says whether the switch was asked for. */
export function SurpriseField({ form, date, offered }) {
  const { t } = useText();
  const say = useSurpriseWords();
  const { tripId } = form.values;
  const isInSecretTrip = useIsMySecret(useDate(tripId));
  const isSecret = useIsMySecret(useDate(date?.id));
  const notice = (key) => <Notice tint="yellow" icon="eye-off" text={say(key)} />;
  if (isInSecretTrip) return notice('withTrip');
  if (isSecret)
    return notice(date.unlinkedFrom && date.hiddenWithTrip && !tripId ? 'leftOver' : 'hint');
  return (
    offered && (
      <Toggle label={t('dates.fields.surprise')} hint={say('hint')} {...form.field('surprise')} />
    )
  );
}
