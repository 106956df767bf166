/** The rows of a file that were left out, each with its reason. */
import { useState } from 'react';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useText } from '@/locales';

const FIRST_SHOWN = 3;
const MORE_AT_A_TIME = 100;

function describe({ place, code, params }, { t, problemText, formatDay }) {
  const [unit] = Object.keys(place);
  const value = unit === 'day' ? formatDay(place.day, 'year') : place[unit];
  const replace = params.day ? { ...params, day: formatDay(params.day, 'year') } : params;
  return t('transfer.skippedLine', {
    where: t(`transfer.places.${unit}`, { value }),
    reason: code === 'refused' ? problemText(params) : t(`transfer.reasons.${code}`, { replace }),
  });
}

export function SkippedList({ skipped }) {
  const words = useText();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (skipped.length === 0) return null;
  const more = {
    label: words.t('transfer.showMore', {
      count: Math.min(skipped.length - shown, MORE_AT_A_TIME),
    }),
    onPress: () => setShown(shown + MORE_AT_A_TIME),
  };
  return (
    <Notice
      tone="warning"
      title={words.t('transfer.skipped', { count: skipped.length })}
      actions={shown < skipped.length ? [more] : []}
    >
      {skipped.slice(0, shown).map((item, index) => (
        <Text key={index} variant="small">
          {describe(item, words)}
        </Text>
      ))}
    </Notice>
  );
}
