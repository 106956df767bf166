/** Lets a sheet that is opened with a date's id work with the date itself. */
import { useState } from 'react';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Sheet } from '@/components/Sheet';
import { useCalendarView, useDate } from '@/hooks/dates/calendar';
import { useComplete } from '@/hooks/sync';
import { useText } from '@/locales';

function Gone() {
  const { t } = useText();
  const complete = useComplete();
  return (
    <Sheet title={t('common.tabs.Dates')}>
      {complete ? <EmptyState icon="calendar-clear" title={t('dates.gone')} /> : <Loading />}
    </Sheet>
  );
}

/**
 * The sheet takes `{id}`, and its content gets `{date, view, isGone, close}`. A date that is
 * deleted meanwhile stays as it was last seen, so that nothing typed is lost.
 */
export function withDate(Content) {
  return function DateSheet({ id, close }) {
    const view = useCalendarView();
    const found = useDate(id);
    const [last, setLast] = useState(found);
    if (found && found !== last) setLast(found);
    const date = found ?? last;
    return date ? <Content {...{ date, view, close }} isGone={!found} /> : <Gone />;
  };
}
