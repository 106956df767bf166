/** Home's days together, and the date of a year ago today. */
import { aYearAgo } from '@couple-wallet/core/calendar/lookingBack';
import { nextMilestone } from '@couple-wallet/core/calendar/together';
import { daysBetween } from '@couple-wallet/core/days';
import { lazyView } from '@/components/lazyView';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { useCalendarView } from '@/hooks/dates/calendar';
import { usePhotosOf } from '@/hooks/photos/records';
import { useCoupleSettings } from '@/hooks/records';
import { useText } from '@/locales';
import { DateRow } from './DateRow';
import { grouped } from './wording';

const YearAgoCard = lazyView(() => import('../photos/YearAgoCard'), null);

function YearAgo({ date, view }) {
  const photos = usePhotosOf(date.id);
  if (photos.length === 0) return <DateRow date={date} view={view} />;
  return <YearAgoCard {...{ date, photos, view }} />;
}

function DaysTogether({ today }) {
  const text = useText();
  const { togetherSince } = useCoupleSettings();
  if (!togetherSince || togetherSince > today) return null;
  const count = daysBetween(togetherSince, today);
  const next = nextMilestone(togetherSince, today);
  const ahead = { number: grouped(next.days, text), day: text.nameDay(next.day, today, 'weekday') };
  return (
    <>
      <SectionHeading title={text.t('dates.us')} />
      <Row
        tint="pink"
        icon="sparkles"
        title={text.t('dates.daysTogether', { count, number: grouped(count, text) })}
        note={text.t(next.days === count ? 'dates.milestoneToday' : 'dates.nextMilestone', ahead)}
      />
    </>
  );
}

export default function HomeMemories() {
  const { t } = useText();
  const view = useCalendarView();
  const { events, today, zone } = view;
  const yearAgo = aYearAgo(events, today, zone);
  return (
    <>
      <DaysTogether today={today} />
      {yearAgo && <SectionHeading title={t('dates.yearAgo')} />}
      {yearAgo && <YearAgo date={yearAgo} view={view} />}
    </>
  );
}
