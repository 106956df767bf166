/** A setting that saves as soon as it is changed. */
import { useState } from 'react';
import { useCoupleSettings, usePreferences } from '@/hooks/records';
import { saveCoupleSettings, savePreferences } from '@/hooks/writes';
import { useText } from '@/locales';

/**
 * `{value, error, onChange}` for a control. The new value shows while it is being saved; if the save
 * fails, the stored one comes back with the reason.
 * @param save gets the value, and refuses by throwing a Problem or returning `{problems}`
 */
export function useInstantField(stored, save) {
  const { problemText } = useText();
  const [attempt, setAttempt] = useState(null);

  async function onChange(value) {
    const mine = { value };
    setAttempt(mine);
    const problem = await save(value).then(
      (result) => result?.problems?.[0],
      (thrown) => thrown,
    );
    setAttempt((latest) => (latest === mine ? { problem } : latest));
  }

  return {
    value: attempt && 'value' in attempt ? attempt.value : stored,
    error: attempt?.problem && problemText(attempt.problem),
    onChange,
  };
}

/** The same for one of the user's preferences. */
export const usePreferenceField = (name) =>
  useInstantField(usePreferences()[name], (value) => savePreferences({ [name]: value }));

/** The same for one of the couple's settings. */
export const useCoupleField = (name) =>
  useInstantField(useCoupleSettings()[name], (value) => saveCoupleSettings({ [name]: value }));
