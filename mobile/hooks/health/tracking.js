/** Changing the tracker's own settings from a switch or a button, where no form shows a failure. */
import { tellIfRefused } from '@/hooks/toasts';
import { saveTracking } from '@/hooks/writes';

/** Resolves to whether it was saved. */
export const changeTracking = (values) => saveTracking(values).then(tellIfRefused);
