/** The state of the daily log's form. */
import { flagForFlow, flowForFlag } from '@couple-wallet/core/cycle/logging';
import { parseTemperature } from '@couple-wallet/core/cycle/temperature';
import { useState } from 'react';
import { saveLog } from '@/hooks/health/logging';
import { useRecordForm } from '@/hooks/recordForm';

const toTyped = (log) => ({ ...log, basalTemp: log.basalTemp?.toFixed(2) ?? '' });

const toRecord = (values) => ({ ...values, basalTemp: parseTemperature(values.basalTemp) });

/** As useRecordForm. Flow and the period flag suggest each other until she has chosen both. */
export function useLogForm({ day, log, draft, periodLogs, onSaved }) {
  const [chosen, setChosen] = useState({});
  const form = useRecordForm({
    kind: 'logs',
    record: log,
    draft,
    fixed: { day },
    toTyped,
    toRecord,
    // NaN compares as equal to "no reading", so it would be dropped as unchanged instead of refused.
    save: (fields, typed) =>
      saveLog(Number.isNaN(toRecord(typed).basalTemp) ? { ...fields, basalTemp: NaN } : fields),
    onSaved,
  });
  const { values } = form;
  const suggesting = (name, other, suggest) => ({
    ...form.field(name),
    onChange(value) {
      form.set({ [name]: value, ...(!chosen[other] && { [other]: suggest(value) }) });
      setChosen({ ...chosen, [name]: true });
    },
  });
  return {
    ...form,
    periodField: suggesting('periodFlag', 'flow', (flag) => flowForFlag(flag, values)),
    flowField: suggesting('flow', 'periodFlag', (flow) =>
      flagForFlow(flow, { ...values, day }, periodLogs),
    ),
  };
}
