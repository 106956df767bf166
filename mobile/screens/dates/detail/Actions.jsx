/** What can be done with a date besides editing it. */
import { detailsOf } from '@couple-wallet/core/calendar/edits';
import { isIdea, ownDayOf, timesOn } from '@couple-wallet/core/calendar/when';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';
import { askAndPlanDelete, carryOutAndTell, planEdit } from '@/hooks/dates/changes';
import { openSheet } from '@/hooks/sheets';
import { showProblem } from '@/hooks/toasts';
import { exportDates } from '@/hooks/transfer/exports';
import { useText } from '@/locales';

export function Actions({ date, view, close }) {
  const { t } = useText();
  const { id } = date;
  const isDated = !isIdea(date);

  async function duplicate() {
    // A copy of a date that is over is meant for another time.
    const start = isDated && [ownDayOf(date), view.today].sort().at(-1);
    const draft = { ...detailsOf(date), ...(start && timesOn(date, start)) };
    if (await openSheet('date', { draft })) close();
  }

  async function remove() {
    const plan = await askAndPlanDelete(date);
    if (!plan) return;
    close();
    await carryOutAndTell(plan, t('dates.deleted', { title: date.title }));
  }

  const setCancelled = (cancelled) => carryOutAndTell(planEdit(date, { details: { cancelled } }));
  const action = (name, icon, onPress, titleTone) => (
    <Row plain title={t(`dates.actions.${name}`)} {...{ icon, onPress, titleTone }} />
  );
  return (
    <Card style={styles.card}>
      {isDated && action('move', 'calendar-outline', () => openSheet('dateMove', { id }))}
      {action('duplicate', 'copy-outline', duplicate)}
      {isDated && action('export', 'share-outline', () => exportDates(id).catch(showProblem))}
      {isDated && !date.cancelled && action('cancel', 'ban-outline', () => setCancelled(true))}
      {date.cancelled && action('restore', 'refresh', () => setCancelled(false))}
      {action('delete', 'trash-outline', remove, 'danger')}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACE.sm } });
