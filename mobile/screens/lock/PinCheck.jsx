/** The keypad that asks for the present PIN, and says how long wrong tries have closed it for. */
import { useState } from 'react';
import { Button } from '@/components/Button';
import { feelOutcome } from '@/components/haptics';
import { tryPin, useSecondsToWait } from '@/hooks/lock/unlocking';
import { useText } from '@/locales';
import { Keypad } from './Keypad';

function waitText(seconds, t) {
  return seconds > 60
    ? t('lock.waitMinutes', { count: Math.ceil(seconds / 60) })
    : t('lock.waitSeconds', { count: seconds });
}

export function PinCheck({ onPassed, onForgot, onBiometrics }) {
  const { t } = useText();
  const [wrong, setWrong] = useState(false);
  const seconds = useSecondsToWait();

  async function check(pin) {
    const isRight = await tryPin(pin);
    feelOutcome(isRight);
    setWrong(!isRight);
    if (isRight) onPassed?.();
  }

  return (
    <>
      <Keypad
        error={seconds > 0 ? waitText(seconds, t) : wrong && t('lock.wrong')}
        disabled={seconds > 0}
        onPin={check}
        onBiometrics={onBiometrics}
      />
      <Button variant="text" label={t('lock.forgot')} onPress={onForgot} />
    </>
  );
}
