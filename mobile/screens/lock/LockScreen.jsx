/** What a locked app shows: the keypad, and the way in for someone who has forgotten the PIN. */
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Icon } from '@/components/Icon';
import { useBackAction } from '@/components/backAction';
import { useBiometricUnlock } from '@/hooks/lock/unlocking';
import { useText } from '@/locales';
import { Poster } from '../auth/Poster';
import { ForgottenPin } from './ForgottenPin';
import { PinCheck } from './PinCheck';

// Android's Back would otherwise reach a sheet or a tab under the lock.
const leaveApp = Platform.OS === 'android' ? () => BackHandler.exitApp() : null;

export default function LockScreen() {
  const { t } = useText();
  const [forgotten, setForgotten] = useState(false);
  const askBiometrics = useBiometricUnlock();
  useBackAction(leaveApp);
  return forgotten ? (
    <Poster title={t('lock.forgot')} onBack={() => setForgotten(false)}>
      <ForgottenPin />
    </Poster>
  ) : (
    <Poster picture={<Icon name="lock-closed" size={36} />} title={t('lock.enter')}>
      <PinCheck onBiometrics={askBiometrics} onForgot={() => setForgotten(true)} />
    </Poster>
  );
}
