/** The state of the daily log's form, and who will see each value that it saves. */
import {
  VALUE_NAMES,
  audiencesOn,
  fieldsOfValue,
  stricter,
  valuesIn,
} from '@couple-wallet/core/cycle/audience';
import { LOG_DEFAULTS } from '@couple-wallet/core/cycle/defaults';
import { flagForFlow, flowForFlag } from '@couple-wallet/core/cycle/logging';
import { parseTemperature } from '@couple-wallet/core/cycle/temperature';
import { Problem } from '@couple-wallet/core/problem';
import { useState } from 'react';
import { saveLog } from '@/hooks/health/logging';
import { useRecordForm } from '@/hooks/recordForm';

const toTyped = (log) => ({ ...log, basalTemp: log.basalTemp?.toFixed(2) ?? '' });

const toRecord = (values) => ({ ...values, basalTemp: parseTemperature(values.basalTemp) });

const byValue = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));

/** `{audiences, shareable, sharesDay, setSharesDay}`; `shareable` names the values that she could show. */
function useAudiences(log, sharing) {
  const present = audiencesOn(log, sharing);
  const [atOpening] = useState(present);
  const [sharesDay, setSharesDay] = useState(false);
  // What she began to type as hidden stays so, even if another device shares more meanwhile.
  const kept = byValue(VALUE_NAMES, (name) => stricter(atOpening[name], present[name]));
  const fresh = audiencesOn(undefined, sharing);
  const shareable = valuesIn(log).filter(
    (name) => kept[name].hiddenBy.length > 0 && fresh[name].hiddenBy.length === 0,
  );
  return { audiences: sharesDay ? fresh : kept, shareable, sharesDay, setSharesDay };
}

/** The changed fields, with those that must be written along with them. */
function fieldsToSave(changed, values, newlyShared) {
  const { note, notePrivate } = values;
  const writesNote = 'note' in changed || changed.notePrivate === false;
  return {
    ...byValue(newlyShared, (name) => values[name]),
    ...changed,
    ...((writesNote || newlyShared.includes('note')) && { note, notePrivate }),
  };
}

/**
 * As useRecordForm, with what `useAudiences` gives. Flow and the period flag suggest each other until
 * she has chosen both. `onSaved` is told whether there was anything to store.
 */
export function useLogForm({ view: { periodLogs, sharing }, day, log, draft, onSaved }) {
  const [chosen, setChosen] = useState({});
  const audience = useAudiences(log, sharing);

  async function save(changed, typed, opened) {
    const values = toRecord(typed);
    // As JSON, NaN is "no reading", so it must be refused before it becomes a change.
    if (Number.isNaN(values.basalTemp)) {
      throw new Problem('not_a_number', 'basalTemp must be a number', { field: 'basalTemp' });
    }
    const newlyShared = audience.sharesDay ? audience.shareable : [];
    const { day: same, ...fields } = fieldsToSave(changed, values, newlyShared);
    if (Object.keys(fields).length === 0) return { record: false };
    const written = VALUE_NAMES.filter((name) => fieldsOfValue(name).some((one) => one in fields));
    const audiences = byValue(written, (name) => audience.audiences[name]);
    const outcome = await saveLog(
      { day, fields, audiences },
      { opened, suggested: !chosen.periodFlag },
    );
    return { ...outcome, record: true };
  }

  const form = useRecordForm({
    kind: 'logs',
    record: log,
    // A note that comes back without its privacy must not be shown unless she says so.
    draft: draft?.note ? { notePrivate: true, ...draft } : draft,
    fixed: { day },
    toTyped,
    toRecord,
    save,
    onSaved,
  });
  const suggesting = (name, other, suggest) => ({
    ...form.field(name),
    onChange(value) {
      form.set({ [name]: value, ...(!chosen[other] && { [other]: suggest(value) }) });
      setChosen({ ...chosen, [name]: true });
    },
  });
  return {
    ...form,
    ...audience,
    periodField: suggesting('periodFlag', 'flow', (flag) => flowForFlag(flag, form.values)),
    flowField: suggesting('flow', 'periodFlag', (flow) =>
      flagForFlow(flow, form.opened ?? { ...LOG_DEFAULTS, day }, periodLogs),
    ),
  };
}
