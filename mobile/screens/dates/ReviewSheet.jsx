/** A year of dates to look back on and to keep: its album, what it cost, and the favourite places. */
import { totalOf } from '@couple-wallet/core/calendar/costs';
import { datesOfYear, reviewYear } from '@couple-wallet/core/calendar/review';
import { FIRST_DAY, yearOf } from '@couple-wallet/core/days';
import { formatYen } from '@couple-wallet/core/money';
import { albumOf } from '@couple-wallet/core/photos/album';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BelowFold } from '@/components/BelowFold';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { YearSwitcher } from '@/components/YearSwitcher';
import { useCalendarView, useFromCalendar } from '@/hooks/dates/calendar';
import { usePeople } from '@/hooks/people';
import { usePrinting } from '@/hooks/photos/keeping';
import { useRecordsByKeys } from '@/hooks/records';
import { useText } from '@/locales';
import { AlbumMonths, Mosaic } from '../photos/Album';
import { albumPage, printedPhotos } from '../photos/albumPage';
import { DateRow } from './DateRow';

function Figure({ label, value }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="heading" center>
        {value}
      </Text>
      <Text variant="caption" center>
        {label}
      </Text>
    </View>
  );
}

function MonthBars({ months }) {
  const { formatMonth } = useText();
  const most = Math.max(...months.map(({ amount }) => amount));
  return (
    <Stack gap="sm">
      {months.map(({ month, amount }) => (
        <Stack key={month} row gap="sm">
          <Text variant="small" tone="muted" style={styles.month}>
            {formatMonth(month, 'short')}
          </Text>
          <ProgressBar label={formatMonth(month)} value={amount / most} style={styles.bar} />
          <Text variant="small" tone={amount > 0 ? 'text' : 'muted'} style={styles.amount}>
            {formatYen(amount)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

function Figures({ review, view }) {
  const { t } = useText();
  const { total, months, places, best } = review;
  return (
    <>
      {total > 0 && <SectionHeading title={t('dates.spendingByMonth')} />}
      {total > 0 && <MonthBars months={months.filter(({ month }) => month < view.today)} />}
      {places.length > 0 && (
        <View>
          <SectionHeading title={t('dates.favouritePlaces')} />
          {places.map(({ key, place, visits }) => (
            <Row
              key={key}
              plain
              icon="location-outline"
              title={place}
              value={t('dates.visits', { count: visits })}
            />
          ))}
        </View>
      )}
      {best && <SectionHeading title={t('dates.bestRated')} />}
      {best && <DateRow date={best} view={view} />}
    </>
  );
}

function Review({ review, album, view }) {
  const { t } = useText();
  const [part, setPart] = useState('album');
  const parts = ['album', 'figures'].map((value) => ({
    value,
    label: t(`photos.review.${value}`),
  }));
  const { count, total, average } = review;
  const hasAlbum = album.months.length > 0;
  return (
    <>
      <Card tint="summary">
        {album.cover.length > 0 && <Mosaic photos={album.cover} />}
        <Text variant="figure" center>
          {t('dates.dateCount', { count })}
        </Text>
        <Stack row wrap style={styles.figures}>
          <Figure label={t('dates.spentInAll')} value={formatYen(total)} />
          <Figure label={t('dates.average')} value={formatYen(average)} />
        </Stack>
      </Card>
      {hasAlbum ? (
        <Segmented label={t('dates.view')} options={parts} value={part} onChange={setPart} />
      ) : (
        <Text variant="small" tone="muted" center>
          {t('photos.review.hint')}
        </Text>
      )}
      {hasAlbum && part === 'album' ? (
        <>
          <AlbumMonths months={album.months.slice(0, 1)} zone={view.zone} />
          <BelowFold>
            <AlbumMonths months={album.months.slice(1)} zone={view.zone} />
          </BelowFold>
        </>
      ) : (
        <Figures review={review} view={view} />
      )}
    </>
  );
}

function KeepButton({ year, review, album, zone }) {
  const words = useText();
  const names = usePeople().people.map(({ name }) => name);
  const { busy, run } = usePrinting(printedPhotos(album), (addresses) =>
    albumPage(words, { year, names, review, album, zone }, addresses),
  );
  const label = words.t('photos.review.keep');
  return <Button variant="secondary" icon="print-outline" {...{ label, busy }} onPress={run} />;
}

export default function ReviewSheet() {
  const { t } = useText();
  const view = useCalendarView();
  const thisYear = yearOf(view.today);
  // In January the year worth looking back on is the one that has just ended.
  const [year, setYear] = useState(() => {
    const isJanuary = view.today.slice(5, 7) === '01';
    const hasLast = isJanuary && datesOfYear(view.events, thisYear - 1, view).length > 0;
    return hasLast ? thisYear - 1 : thisYear;
  });
  const dates = datesOfYear(view.events, year, view);
  const amounts = useFromCalendar((calendar) => dates.map((date) => totalOf(calendar, date)));
  const review = reviewYear(dates, amounts, year, view.zone);
  const photos = useRecordsByKeys(
    'photos',
    'dateEventId',
    dates.map(({ id }) => id),
  );
  const album = albumOf(dates, photos, view.zone);
  const keep = dates.length > 0 && <KeepButton {...{ year, review, album }} zone={view.zone} />;
  return (
    <Sheet title={t('dates.review')} footer={keep} full>
      <YearSwitcher year={year} onChange={setYear} min={yearOf(FIRST_DAY)} max={thisYear} />
      {dates.length > 0 ? (
        <Review {...{ review, album, view }} />
      ) : (
        <EmptyState icon="stats-chart" title={t('dates.emptyYear', { year })} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, maxWidth: '100%' },
  month: { minWidth: 36 },
  bar: { flex: 1 },
  amount: { minWidth: 76, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
