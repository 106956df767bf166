/** The state of any form: what was typed, its errors, and one submit at a time. */
import { sameValue } from '@couple-wallet/core/values';
import { startTransition, useRef, useState } from 'react';
import { feelOutcome } from '@/components/haptics';
import { useText } from '@/locales';

// A second Enter or tap can follow a save that is already over.
const REPEAT_MS = 1000;

const isRepeat = (saved, values) =>
  saved?.values === values && performance.now() - saved.at < REPEAT_MS;

async function attempt(work) {
  try {
    return (await work()) ?? {};
  } catch (error) {
    if (error.name !== 'Problem') console.error(error);
    return { problems: [error] };
  }
}

/**
 * @param initial the values by field name, or a function that gives them; read once
 * @param onSubmit gets the values. It refuses by throwing a Problem or returning `{problems}`, and
 *   stops without a message by returning `{cancelled: true}`.
 * @param onDone gets what `onSubmit` returned, after it succeeded
 * @param fieldFor the field that shows a Problem, by its `field` or `code`, where names differ
 * @returns `{values, errors, error, dirty, busy, field(name), set(changes), submit(), reset()}`.
 *   Spread `field(name)` on a control; `error` is about the whole form.
 */
export function useForm({ initial, onSubmit, onDone, fieldFor = {} }) {
  const { t, problemText } = useText();
  const [opened, setOpened] = useState(initial);
  const [values, setValues] = useState(opened);
  const [problems, setProblems] = useState([]);
  const [busy, setBusy] = useState(false);
  const submitting = useRef(false);
  const lastSaved = useRef(null);

  const placeOf = ({ code, field }) =>
    [fieldFor[code], fieldFor[field], field].find((name) => name in values);

  function set(changes) {
    setValues((current) => ({ ...current, ...changes }));
    setProblems((current) => current.filter((problem) => !(placeOf(problem) in changes)));
  }

  async function submit() {
    if (submitting.current || isRepeat(lastSaved.current, values)) return;
    submitting.current = true;
    // Not urgent: a save on the device is over before the form would be drawn again.
    startTransition(() => setBusy(true));
    const result = await attempt(() => onSubmit(values));
    const refusals = result.problems ?? [];
    submitting.current = false;
    const done = !result.cancelled && refusals.length === 0;
    if (done) lastSaved.current = { values, at: performance.now() };
    startTransition(() => {
      setBusy(false);
      setProblems(refusals);
      if (done) setOpened(values);
    });
    if (!result.cancelled) feelOutcome(done);
    if (done) onDone?.(result);
  }

  function reset(fresh = opened) {
    lastSaved.current = null;
    setOpened(fresh);
    setValues(fresh);
    setProblems([]);
  }

  const errors = {};
  for (const problem of problems.filter(placeOf)) errors[placeOf(problem)] ??= problemText(problem);
  const general = problems.find((problem) => !placeOf(problem));
  const marked = problems.length > 0 ? t('common.checkFields') : undefined;

  return {
    values,
    errors,
    error: general ? problemText(general) : marked,
    generalError: general && problemText(general),
    dirty: !sameValue(values, opened),
    busy,
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => set({ [name]: value }),
    }),
    set,
    submit,
    reset,
  };
}
