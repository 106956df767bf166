/** Passing a short text on to another app. */
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { t } from '@/locales';
import { showToast } from './toasts';

/** Copies to the clipboard, and says whether it worked. */
export async function copyText(text) {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) showToast(t('common.copied'));
  else showToast(t('common.notCopied'), { tone: 'error' });
}

/** Opens the system's share sheet. Most desktop browsers have none, so there it copies. */
export async function shareText(message) {
  try {
    await Share.share({ message });
  } catch (error) {
    if (error.name !== 'AbortError') await copyText(message);
  }
}
