/** What can be done with a date besides editing it. */
import { withoutMemories } from '@couple-wallet/core/calendar/occurrences';
import { isIdea, ownDayOf, timesOn } from '@couple-wallet/core/calendar/when';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';
import { askAndDelete, editOne, tellOutcome } from '@/hooks/dates/changes';
import { openSheet } from '@/hooks/sheets';
import { showProblem } from '@/hooks/toasts';
import { exportDates } from '@/hooks/transfer/exports';
import { useText } from '@/locales';
import { titleOf } from '../wording';

/** What a duplicate starts with. A copy of something hidden starts hidden too. */
function detailsOf(date) {
  const { title, place, memo, emoji, budget, who, tripId } = date;
  const surprise = Boolean(date.hiddenBy) && !(date.hiddenWithTrip && tripId);
  return {
    title,
    place,
    memo,
    emoji,
    budget,
    who,
    tripId,
    surprise,
    checklist: withoutMemories(date).checklist,
  };
}

export function Actions({ date, view, close }) {
  const text = useText();
  const { t } = text;
  const { id } = date;
  const isDated = !isIdea(date);

  async function duplicate() {
    // A copy of a date that is over is meant for another time.
    const start = isDated && [ownDayOf(date), view.today].sort().at(-1);
    const draft = { ...detailsOf(date), ...(start && timesOn(date, start)) };
    if (await openSheet('date', { draft })) close();
  }

  const title = titleOf(date, text);
  const remove = () => tellOutcome(askAndDelete(date, close), t('dates.deleted', { title }));
  const setCancelled = (cancelled) =>
    tellOutcome(
      editOne(date, { cancelled }),
      t(cancelled ? 'dates.wasCancelled' : 'dates.isOnAgain', { title }),
    );
  const action = (name, icon, onPress, titleTone) => (
    <Row plain title={t(`dates.actions.${name}`)} {...{ icon, onPress, titleTone }} />
  );
  return (
    <Card style={styles.card}>
      {isDated && action('move', 'calendar-outline', () => openSheet('dateMove', { id }))}
      {!date.withheld && (
        <>
          {action('duplicate', 'copy-outline', duplicate)}
          {isDated && action('export', 'share-outline', () => exportDates(id).catch(showProblem))}
          {isDated && !date.cancelled && action('cancel', 'ban-outline', () => setCancelled(true))}
          {date.cancelled && action('restore', 'refresh', () => setCancelled(false))}
        </>
      )}
      {action('delete', 'trash-outline', remove, 'danger')}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACE.sm } });
