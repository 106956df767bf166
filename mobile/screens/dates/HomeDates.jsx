/** Home's next date, and the prompt on the day after one. */
import { datesToRemember } from '@couple-wallet/core/calendar/lookingBack';
import { nextDate } from '@couple-wallet/core/calendar/timeline';
import { useMemo } from 'react';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { useCalendarView } from '@/hooks/dates/calendar';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { DateRow } from './DateRow';

function NextDate({ view }) {
  const { t } = useText();
  const date = useMemo(() => nextDate(view.events, view), [view]);
  if (date) return <DateRow date={date} view={view} countdown />;
  return (
    <Row
      tint="blue"
      icon="add"
      title={t('dates.nothingPlanned')}
      note={t('dates.planOne')}
      onPress={() => openSheet('date', { draft: { startDay: view.today } })}
    />
  );
}

function DayAfter({ date }) {
  const { t } = useText();
  const opens = (name, label) => ({ label, onPress: () => openSheet(name, { id: date.id }) });
  return (
    <Notice
      tint="orange"
      icon="star"
      title={t('dates.howWas', { title: date.title })}
      text={t('dates.howWasHint')}
      actions={[
        opens('dateLinks', t('dates.linkExpenses')),
        opens('dateMemory', t('dates.addMemory')),
      ]}
    />
  );
}

export default function HomeDates() {
  const { t } = useText();
  const view = useCalendarView();
  const { events, today, zone } = view;
  const yesterdays = useMemo(() => datesToRemember(events, today, zone), [events, today, zone]);
  return (
    <>
      <SectionHeading title={t('dates.next')} />
      <NextDate view={view} />
      {yesterdays.length > 0 && <DayAfter date={yesterdays.at(-1)} />}
    </>
  );
}
