/** Home's next date, days together, yesterday's date and a year ago today. */
import { aYearAgo, datesToRemember } from '@couple-wallet/core/calendar/lookingBack';
import { nextDate } from '@couple-wallet/core/calendar/timeline';
import { nextMilestone } from '@couple-wallet/core/calendar/together';
import { daysBetween } from '@couple-wallet/core/days';
import { useMemo } from 'react';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { useCalendarView } from '@/hooks/dates/calendar';
import { useCoupleSettings } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { DateRow, addressOf } from './DateRow';
import { dayText, grouped } from './wording';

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

function DaysTogether({ today }) {
  const text = useText();
  const { togetherSince } = useCoupleSettings();
  if (!togetherSince || togetherSince > today) return null;
  const count = daysBetween(togetherSince, today);
  const next = nextMilestone(togetherSince, today);
  const ahead = { number: grouped(next.days, text), day: dayText(next.day, today, text) };
  return (
    <Row
      tint="pink"
      icon="sparkles"
      title={text.t('dates.daysTogether', { count, number: grouped(count, text) })}
      note={text.t(next.days === count ? 'dates.milestoneToday' : 'dates.nextMilestone', ahead)}
    />
  );
}

function DayAfter({ date }) {
  const { t } = useText();
  const opens = (name, label) => ({ label, onPress: () => openSheet(name, addressOf(date)) });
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

export default function HomeCards() {
  const { t } = useText();
  const view = useCalendarView();
  const { events, today, zone } = view;
  const [yesterdays, yearAgo] = useMemo(
    () => [datesToRemember(events, today, zone).at(-1), aYearAgo(events, today, zone)],
    [events, today, zone],
  );
  return (
    <>
      <NextDate view={view} />
      {yesterdays && <DayAfter date={yesterdays} />}
      <DaysTogether today={today} />
      {yearAgo && <SectionHeading title={t('dates.yearAgo')} />}
      {yearAgo && <DateRow date={yearAgo} view={view} />}
    </>
  );
}
