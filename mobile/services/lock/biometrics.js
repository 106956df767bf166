/** The phone's face or fingerprint check. */
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

/** Whether a face or a fingerprint is set up on this phone. */
export const hasBiometrics = () => isEnrolledAsync();

/** Whether the check was passed. The phone's own passcode does not count: a friend may know it. */
export async function passesBiometrics({ prompt, cancelLabel }) {
  const { success } = await authenticateAsync({
    promptMessage: prompt,
    cancelLabel,
    fallbackLabel: '',
    disableDeviceFallback: true,
    requireConfirmation: false,
  });
  return success;
}
