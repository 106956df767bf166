/** The tab's lists: what is coming, ideas, past dates, and the results of a search. */
import { indexOf } from '@couple-wallet/core/calendar/occurrences';
import { prepareSearch, searchDates } from '@couple-wallet/core/calendar/search';
import { comingDates, pastDates } from '@couple-wallet/core/calendar/timeline';
import { createdAtOf } from '@couple-wallet/core/records/merge';
import { useCallback, useDeferredValue, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';
import { useToday } from '@/hooks/clock';
import { useCalendarView } from '@/hooks/dates/calendar';
import { readRecords } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { DateList } from './DateList';
import { LeftAfterDates } from './LeftAfterDates';
import { titleOf } from './wording';

function Empty({ name, values, ...look }) {
  const { t } = useText();
  const [title, text] = ['title', 'text'].map((part) => t(`dates.empty.${name}.${part}`, values));
  return <EmptyState title={title} text={text} {...look} />;
}

export function AgendaView({ onAdd }) {
  const { t } = useText();
  const view = useCalendarView();
  const action = { label: t('dates.planOne'), onPress: onAdd };
  return (
    <DateList
      read={comingDates}
      byMonth
      countdown
      header={<LeftAfterDates view={view} style={styles.header} />}
      empty={<Empty name="agenda" icon="calendar" action={action} />}
    />
  );
}

const readIdeas = (events, { limit }) =>
  [...indexOf(events).ideas]
    .sort((a, b) => (createdAtOf(a) < createdAtOf(b) ? 1 : -1))
    .slice(0, limit);

export function IdeasView({ onAdd }) {
  const text = useText();
  const { t } = text;
  const action = { label: t('dates.firstIdea'), onPress: onAdd };
  const pickDay = (idea) => (
    <Button
      label={t('dates.pickDay')}
      spokenLabel={t('dates.pickDayFor', { title: titleOf(idea, text) })}
      variant="text"
      small
      style={styles.pick}
      onPress={() => openSheet('dateMove', { id: idea.id })}
    />
  );
  return (
    <DateList
      read={readIdeas}
      trailing={pickDay}
      empty={<Empty name="ideas" icon="bulb" tint="orange" action={action} />}
    />
  );
}

export function PastView() {
  const { t } = useText();
  const review = (
    <View style={styles.header}>
      <Row
        icon="stats-chart"
        title={t('dates.review')}
        note={t('dates.reviewHint')}
        chevron
        onPress={() => openSheet('dateReview')}
      />
    </View>
  );
  return (
    <DateList
      read={pastDates}
      byMonth
      header={review}
      empty={<Empty name="past" icon="images" tint="purple" />}
    />
  );
}

export function SearchView({ query }) {
  const today = useToday();
  const wanted = useDeferredValue(query.trim());
  const read = useCallback((events, options) => searchDates(events, wanted, options), [wanted]);
  useEffect(() => {
    const afterPaint = setTimeout(() => prepareSearch(readRecords('events'), today));
    return () => clearTimeout(afterPaint);
  }, [today]);
  const name = wanted ? 'found' : 'search';
  return (
    <DateList read={read} empty={<Empty name={name} values={{ query: wanted }} icon="search" />} />
  );
}

const styles = StyleSheet.create({ header: { marginTop: SPACE.md }, pick: { maxWidth: 96 } });
