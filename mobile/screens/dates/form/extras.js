/** The form's optional fields. Each stays a chip until it is asked for or holds something. */
import { NO_REPEAT } from '@couple-wallet/core/calendar/choices';
import { useState } from 'react';

const YEARLY = { ...NO_REPEAT, kind: 'yearly' };

/** What marking a date as an anniversary changes: it then comes round every year. */
export const asAnniversary = (anniversary) => ({
  anniversary,
  ...(anniversary && { repeat: YEARLY }),
});

const repeats = (values) => values.repeat.kind !== 'none';
const mayRepeat = ({ surprise, tripId }, date) => !surprise && !tripId && !date?.hiddenBy;

// `needs` names the value without which the extra makes no sense, and `allowed` says whether it goes
// with the rest. `begin` is set when it is asked for.
const EXTRAS = {
  lastDay: { icon: 'airplane-outline', needs: 'day', isSet: (values) => values.lastDay },
  repeat: {
    icon: 'repeat',
    needs: 'day',
    allowed: mayRepeat,
    isSet: repeats,
    begin: { repeat: { ...NO_REPEAT, kind: 'weekly' } },
  },
  budget: { icon: 'wallet-outline', isSet: (values) => values.budget },
  checklist: { icon: 'checkbox-outline', isSet: (values) => values.checklist.length > 0 },
  emoji: { icon: 'happy-outline', isSet: (values) => values.emoji },
  surprise: {
    icon: 'eye-off-outline',
    // The partner has seen a saved date already, and a hidden one is revealed from its page.
    allowed: (values, date) => !date && !repeats(values),
    isSet: (values) => values.surprise,
    begin: { surprise: true },
  },
  anniversary: {
    icon: 'gift-outline',
    needs: 'day',
    allowed: mayRepeat,
    isSet: (values) => values.anniversary,
    begin: asAnniversary(true),
  },
  zone: {
    icon: 'globe-outline',
    needs: 'startTime',
    isSet: (values, zone) => values.zone !== zone,
  },
};

/** `{shows(name), wasAsked(name), offered}`; `offered` are the chips, `{name, icon, needs, ask()}`. */
export function useExtras(form, date, zone) {
  const { values } = form;
  const names = Object.keys(EXTRAS);
  const isSet = (name) => Boolean(EXTRAS[name].isSet(values, zone));
  // Those set from the start stay when they are emptied, or a field would vanish under the cursor.
  const [initial] = useState(() => names.filter(isSet));
  const [asked, setAsked] = useState([]);
  function applies(name) {
    const { needs, allowed } = EXTRAS[name];
    return (!needs || Boolean(values[needs])) && (!allowed || allowed(values, date));
  }
  const shows = (name) => applies(name) && (isSet(name) || [...initial, ...asked].includes(name));
  const offered = names
    .filter((name) => applies(name) && !shows(name))
    .map((name) => ({
      name,
      ...EXTRAS[name],
      ask() {
        setAsked([...asked, name]);
        form.set(EXTRAS[name].begin ?? {});
      },
    }));
  return { shows, wasAsked: (name) => asked.includes(name), offered };
}
