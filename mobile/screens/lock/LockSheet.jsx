/** Turning the lock on, and, after its PIN, changing it or turning it off. */
import { AWAY_MINUTES } from '@couple-wallet/core/lock/rules';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Select } from '@/components/Select';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useLock } from '@/hooks/lock/state';
import { changeLock, removeLock, setPin, useHasBiometrics } from '@/hooks/lock/unlocking';
import { showProblem, showToast } from '@/hooks/toasts';
import { useText } from '@/locales';
import { ForgottenPin } from './ForgottenPin';
import { Keypad } from './Keypad';
import { PinCheck } from './PinCheck';

const Prompt = ({ children }) => (
  <Text variant="strong" center aria-live="polite">
    {children}
  </Text>
);

function NewPin({ onSet }) {
  const { t } = useText();
  const [{ first, differed }, setTyped] = useState({});
  async function take(pin) {
    if (pin === first) await setPin(pin).then(onSet, showProblem);
    else setTyped(first ? { differed: true } : { first: pin });
  }
  return (
    <>
      <Prompt>{t(first ? 'lock.repeat' : 'lock.choose')}</Prompt>
      <Keypad error={differed && t('lock.differed')} onPin={take} />
      <Text variant="small" tone="muted" center>
        {t('lock.about')}
      </Text>
    </>
  );
}

function Options({ lock, onChangePin, onOff }) {
  const { t } = useText();
  const hasBiometrics = useHasBiometrics();
  const field = (name) => ({
    value: lock[name],
    onChange: (value) => changeLock({ [name]: value }).catch(showProblem),
  });
  const times = AWAY_MINUTES.map((value) => ({ value, label: t(`lock.away.${value}`) }));
  return (
    <>
      <Select
        label={t('lock.after')}
        hint={t('lock.afterHint')}
        options={times}
        {...field('awayMinutes')}
      />
      {hasBiometrics && (
        <Toggle
          label={t('lock.biometrics')}
          hint={t('lock.biometricsHint')}
          {...field('biometrics')}
        />
      )}
      <Button variant="secondary" label={t('lock.change')} onPress={onChangePin} />
      <Button variant="danger" label={t('lock.turnOff')} onPress={onOff} />
    </>
  );
}

export default function LockSheet({ close }) {
  const { t } = useText();
  const lock = useLock();
  const [step, setStep] = useState('check');

  function finishPin() {
    showToast(t(lock ? 'lock.changed' : 'lock.turnedOn'));
    setStep('options');
  }
  function finishTurningOff() {
    showToast(t('lock.turnedOff'));
    close();
  }

  const shown = lock ? step : 'newPin';
  return (
    <Sheet title={t('lock.title')}>
      {shown === 'check' && (
        <>
          <Prompt>{t('lock.enter')}</Prompt>
          <PinCheck onPassed={() => setStep('options')} onForgot={() => setStep('forgotten')} />
        </>
      )}
      {shown === 'forgotten' && <ForgottenPin />}
      {shown === 'newPin' && <NewPin onSet={finishPin} />}
      {shown === 'options' && (
        <Options
          lock={lock}
          onChangePin={() => setStep('newPin')}
          onOff={() => removeLock().then(finishTurningOff, showProblem)}
        />
      )}
    </Sheet>
  );
}
