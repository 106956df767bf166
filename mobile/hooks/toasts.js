/** Brief messages over everything else. */
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getText, t } from '@/locales';

/** `options` are `{tone: 'success' | 'error' | 'info', action: {label, onPress}, stay}`. */
export function showToast(text, { tone = 'success', action, stay = false } = {}) {
  Toast.show({
    type: 'message',
    text1: text,
    props: { tone, action },
    autoHide: !stay,
    visibilityTime: action || tone === 'error' ? 8000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Says why something failed. */
export const showProblem = (problem) =>
  showToast(getText().problemText(problem), { tone: 'error' });

/** Says what was done, with an Undo button. */
export const showUndo = (text, undo) =>
  showToast(text, { action: { label: t('common.undo'), onPress: undo } });
