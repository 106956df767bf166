/** Says why the tabs have gone when a couple ends, which one of the two did not ask for. */
import { useEffect } from 'react';
import { t } from '@/locales';
import { watchStore } from './records';
import { showToast } from './toasts';

function explain({ me }, { me: before }) {
  const ended = me && !me.partner && before?.partner && before.user.id === me.user.id;
  if (ended) showToast(t('link.ended'), { tone: 'info' });
}

/** Mounted once, for as long as the app runs. */
export const useUnlinkToast = () => useEffect(() => watchStore(explain), []);
