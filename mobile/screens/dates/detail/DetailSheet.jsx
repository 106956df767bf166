/** Everything about one date: its plan, its costs, and what the couple remembers of it. */
import { anniversaryCount } from '@couple-wallet/core/calendar/anniversaries';
import { findOccurrence, partsOf, seriesOf } from '@couple-wallet/core/calendar/occurrences';
import { isIdea, isOurs, ownDayOf, spanOf } from '@couple-wallet/core/calendar/when';
import { addDays } from '@couple-wallet/core/days';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { tickItem } from '@/hooks/dates/changes';
import { readRecords } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useMemberName } from '@/hooks/wallet/members';
import { useText } from '@/locales';
import { DatePhotos } from '../../photos/DatePhotos';
import { LastTimeHere } from '../LastTimeHere';
import { LinkedText } from '../LinkedText';
import { moveDate } from '../MoveSheet';
import { PeriodNotice } from '../PeriodNotice';
import { Stars } from '../Stars';
import { SurpriseNotice } from '../SurpriseNotice';
import { withDate } from '../withDate';
import { fullTitle } from '../wording';
import { Actions } from './Actions';
import { Costs } from './Costs';
import { Summary } from './Summary';
import { TripPlan } from './TripPlan';

function Checklist({ date }) {
  const { t } = useText();
  return (
    <View role="group" aria-label={t('dates.fields.checklist')}>
      {date.checklist.map(({ id, text, done }) => (
        <Row
          key={id}
          plain
          role="checkbox"
          aria-checked={done}
          icon={done ? 'checkmark-circle' : 'ellipse-outline'}
          title={text}
          titleTone={done ? 'muted' : undefined}
          titleStyle={done && styles.done}
          onPress={() => tickItem(date, id, !done)}
        />
      ))}
    </View>
  );
}

function Memory({ date, view }) {
  const { t } = useText();
  const open = () => openSheet('dateMemory', { id: date.id });
  if (date.rating || date.memory) {
    return (
      <Card tint="orange" onPress={open} accessibilityHint={t('common.edit')}>
        {Boolean(date.rating) && <Stars rating={date.rating} size={20} />}
        {Boolean(date.memory) && <Text>{date.memory}</Text>}
      </Card>
    );
  }
  const hasBegun =
    !isIdea(date) && isOurs(date) && !date.withheld && spanOf(date, view.zone).first <= view.today;
  return (
    hasBegun && (
      <Row
        tint="orange"
        icon="star"
        title={t('dates.addMemory')}
        note={t('dates.addMemoryHint')}
        onPress={open}
      />
    )
  );
}

export default withDate(function DetailSheet({ date, view, isGone, close }) {
  const { t, formatDay } = useText();
  const { id } = date;
  const series = seriesOf(view.events, date);
  // An occurrence's own record is written by whoever touches it first, who need not have added it.
  const original = (series && partsOf(view.events, date).at(-1)) ?? date;
  const author = useMemberName()(original.createdBy);
  const title = fullTitle(date, { t });

  async function edit() {
    const saved = await openSheet('date', { id });
    // A new frequency can leave this occurrence out.
    if (saved && !findOccurrence(readRecords('events'), id)) close();
  }

  if (isGone) {
    return (
      <Sheet title={title}>
        <Notice text={t('dates.gone')} />
        <Summary {...{ date, series, view }} />
      </Sheet>
    );
  }
  const editButton = (
    <IconButton label={t('common.edit')} icon="create-outline" tone="link" onPress={edit} />
  );
  const moveBy = (days) => moveDate(date, addDays(spanOf(date, view.zone).first, days), view);
  return (
    <Sheet title={title} action={editButton}>
      <Summary {...{ date, series, view }} />
      <SurpriseNotice date={date} view={view} />
      {isIdea(date) && (
        <Button label={t('dates.pickDay')} onPress={() => openSheet('dateMove', { id })} />
      )}
      <PeriodNotice date={date} view={view} onMove={moveBy} />
      {Boolean(date.memo) && <LinkedText text={date.memo} />}
      {date.checklist.length > 0 && <Checklist date={date} />}
      <TripPlan date={date} view={view} />
      <DatePhotos date={date} />
      <Memory date={date} view={view} />
      <Costs date={date} view={view} />
      {anniversaryCount(view.events, date) > 0 && (
        <Row
          icon="gift"
          title={t('dates.firstTime')}
          note={formatDay(ownDayOf(original), 'weekdayYear')}
          chevron
          onPress={() => openSheet('dateDetail', { id: original.id })}
        />
      )}
      <LastTimeHere date={date} view={view} />
      <Actions {...{ date, view, close }} />
      {Boolean(author) && (
        <Text variant="caption" tone="muted" center>
          {t('dates.addedBy', { name: author })}
        </Text>
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({ done: { textDecorationLine: 'line-through' } });
