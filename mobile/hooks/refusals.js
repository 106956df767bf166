/** Tells the user at once of each change that the server refused. */
import { useEffect } from 'react';
import { getText } from '@/locales';
import { onRefusal } from './sync';
import { showToast } from './toasts';

function explain({ problem }) {
  showToast(getText().problemText(problem), { tone: 'error' });
}

/** Mounted once, for as long as the app runs. */
export const useRefusalToasts = () => useEffect(() => onRefusal(explain), []);
