/** The logs of the month on show, newest first. */
import { isBlank } from '@couple-wallet/core/cycle/audience';
import { byDay, isPeriodDay } from '@couple-wallet/core/cycle/cycles';
import { hasTemperature } from '@couple-wallet/core/cycle/temperature';
import { monthOf } from '@couple-wallet/core/days';
import { memo, useState } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { Text } from '@/components/Text';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { formatTemperature, logSummary } from './wording';

const SHOWN_AT_FIRST = 3;

const LogRow = memo(function LogRow({ log, signs, mode }) {
  const words = useText();
  const { t, formatDay } = words;
  return (
    <Row
      tint={isPeriodDay(log) ? 'pink' : 'blue'}
      icon={isPeriodDay(log) ? 'water' : 'sunny'}
      title={formatDay(log.day, 'weekday')}
      note={isBlank(log) ? t('health.logs.blank') : logSummary(words, log, signs)}
      value={hasTemperature(log) && formatTemperature(log.basalTemp)}
      detail={log.mood && t('health.logs.mood', { mood: t(`health.moods.${log.mood}`) })}
      onPress={() => openSheet('log', { day: log.day, mode })}
    >
      {Boolean(log.note) && (
        <Text variant="small" numberOfLines={2}>
          {log.note}
        </Text>
      )}
    </Row>
  );
});

export function LogList({ view, month, logs }) {
  const { t, formatMonth } = useText();
  const [opened, setOpened] = useState(null);
  const all = logs
    .filter((log) => monthOf(log.day) === month)
    .sort(byDay)
    .reverse();
  const whole = opened === month;
  const ownEmpty = month <= monthOf(view.today) ? 'noneOwn' : 'noneYet';
  return (
    <>
      <SectionHeading
        title={t('health.logs.title', { month: formatMonth(month, 'long') })}
        action={
          all.length > SHOWN_AT_FIRST && (
            <Button
              small
              variant="text"
              label={whole ? t('health.logs.fewer') : t('health.logs.all', { count: all.length })}
              onPress={() => setOpened(whole ? null : month)}
            />
          )
        }
      />
      {(whole ? all : all.slice(0, SHOWN_AT_FIRST)).map((log) => (
        <LogRow key={log.day} log={log} signs={view.signs} mode={view.mode} />
      ))}
      {all.length === 0 && (
        <Text variant="small" tone="muted">
          {t(`health.logs.${view.editable ? ownEmpty : 'noneShared'}`)}
        </Text>
      )}
    </>
  );
}
