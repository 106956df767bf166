/** What a preview doubts, and all of a file that is not imported, each with its reason. */
import { useState } from 'react';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useText } from '@/locales';

const FIRST_SHOWN = 3;
const MORE_AT_A_TIME = 100;
const DAY_PARAMS = ['day', 'first', 'last'];

const withDaysWorded = (params, formatDay) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      DAY_PARAMS.includes(name) ? formatDay(value, 'year') : value,
    ]),
  );

function describe({ place, code, params }, { t, problemText, formatDay }) {
  const [unit] = Object.keys(place);
  const replace = withDaysWorded(params, formatDay);
  return t('transfer.skippedLine', {
    where: t(`transfer.places.${unit}`, { value: withDaysWorded(place, formatDay)[unit] }),
    reason: code === 'refused' ? problemText(params) : t(`transfer.reasons.${code}`, { replace }),
  });
}

/** One of each reason comes first, so that a hundred transfers do not hide one unreadable row. */
function variedFirst(skipped) {
  const firsts = new Set(new Map([...skipped].reverse().map((item) => [item.code, item])).values());
  return [...skipped.filter((item) => firsts.has(item)), ...skipped.filter((i) => !firsts.has(i))];
}

function SkippedList({ skipped }) {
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
      {variedFirst(skipped)
        .slice(0, shown)
        .map((item, index) => (
          <Text key={index} variant="small">
            {describe(item, words)}
          </Text>
        ))}
    </Notice>
  );
}

/** `except` are the codes that the preview shows in a way of its own. */
export function LeftOut({ preview: { skipped, ignoredColumns = [], ignoredParts = {} }, except }) {
  const { t } = useText();
  const between = t('transfer.between');
  const parts = Object.entries(ignoredParts).map(([part, count]) =>
    t(`transfer.dates.parts.${part}`, { number: count }),
  );
  return (
    <>
      <SkippedList skipped={skipped.filter(({ code }) => !except.includes(code))} />
      {ignoredColumns.length > 0 && (
        <Notice text={t('transfer.ignoredColumns', { names: ignoredColumns.join(between) })} />
      )}
      {parts.length > 0 && (
        <Notice text={t('transfer.dates.ignoredParts', { names: parts.join(between) })} />
      )}
    </>
  );
}

/** Questions a result that is unlikely to be meant. */
export function Warnings({ warnings }) {
  const { t, formatDay } = useText();
  return warnings.map(({ code, params }) => (
    <Notice
      key={code}
      tone="warning"
      role="alert"
      title={t('transfer.warningTitle')}
      text={t(`transfer.warnings.${code}`, { replace: withDaysWorded(params, formatDay) })}
    />
  ));
}
