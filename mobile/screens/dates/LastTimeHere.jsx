/** When the couple was last at a date's place, and what it cost. */
import { lastTimeHere } from '@couple-wallet/core/calendar/search';
import { spanOf } from '@couple-wallet/core/calendar/when';
import { formatYen } from '@couple-wallet/core/money';
import { useMemo } from 'react';
import { Row } from '@/components/Row';
import { useDateTotal } from '@/hooks/dates/calendar';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';

export function LastTimeHere({ date, view }) {
  const { t, formatDay } = useText();
  const visit = useMemo(() => lastTimeHere(view.events, date, view), [view, date]);
  const total = useDateTotal(visit);
  if (!visit) return null;
  return (
    <Row
      icon="footsteps"
      title={t('dates.lastTimeHere')}
      note={joined(formatDay(spanOf(visit, view.zone).first, 'year'), visit.title)}
      value={total > 0 && formatYen(total)}
      onPress={() => openSheet('dateDetail', { id: visit.id })}
    />
  );
}
