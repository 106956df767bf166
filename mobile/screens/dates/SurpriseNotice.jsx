/** What each partner is told of a surprise, and the way to reveal it. */
import { addDays } from '@couple-wallet/core/days';
import { wallClock } from '@couple-wallet/core/zones';
import { Notice } from '@/components/Notice';
import { useAccount } from '@/hooks/account';
import { useDate } from '@/hooks/dates/calendar';
import { editOne } from '@/hooks/dates/changes';
import { useIsMySecret } from '@/hooks/dates/secrets';
import { confirm } from '@/hooks/sheets';
import { showToast, tellIfRefused } from '@/hooks/toasts';
import { useText } from '@/locales';

/** A function from a key under `dates.surprise` to its words, with the partner's name filled in. */
export function useSurpriseWords() {
  const { t } = useText();
  const name = useAccount().partner?.displayName;
  return (key, values) => t(`dates.surprise.${key}`, { name, ...values });
}

/** `[key, values]` for the words on what the partner sees, and until when. */
function whatIsHidden(date, { today, zone }, { nameDay, formatTime }) {
  if (date.hiddenWithTrip) return [date.tripId ? 'withTrip' : 'leftOver'];
  if (!date.revealAt) return ['hiddenIdea'];
  const { day, time } = wallClock(date.revealAt, zone);
  if (time === '00:00')
    return ['hiddenThrough', { when: nameDay(addDays(day, -1), today, 'weekday') }];
  return ['hiddenUntil', { when: nameDay(day, today, 'weekday'), time: formatTime(time) }];
}

/** For a date's page. It draws nothing for a date that both can see. */
export function SurpriseNotice({ date, view }) {
  const text = useText();
  const say = useSurpriseWords();
  const isMine = useIsMySecret(date);
  if (date.withheld) {
    return <Notice tint="yellow" icon="sparkles" title={say('theirs')} text={say('theirsHint')} />;
  }
  if (!isMine) return null;

  async function reveal() {
    const question = { title: say('revealQuestion'), text: say('revealText') };
    if (!(await confirm({ ...question, confirmLabel: say('reveal') }))) return;
    if (tellIfRefused(await editOne(date, { surprise: false }))) showToast(say('revealed'));
  }

  const [state, values] = whatIsHidden(date, view, text);
  return (
    <Notice
      tint="yellow"
      icon="eye-off"
      title={say('hidden')}
      text={say(state, values)}
      actions={state === 'withTrip' ? [] : [{ label: say('reveal'), onPress: reveal }]}
    />
  );
}

/** For wherever an expense is linked to a date: the wallet is open to both, even for a surprise. */
export function SurpriseLinkNotice({ dateEventId, several }) {
  const say = useSurpriseWords();
  const isSecret = useIsMySecret(useDate(dateEventId));
  return (
    isSecret && (
      <Notice tone="warning" icon="eye" text={say(several ? 'expensesShow' : 'expenseShows')} />
    )
  );
}
