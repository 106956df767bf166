/** Shows a new recovery code, the only time that it can be seen. */
import { Button } from '@/components/Button';
import { holdRecoveryCode } from '@/hooks/recoveryCode';
import { copyText } from '@/hooks/sharing';
import { useText } from '@/locales';
import { CodeCard } from './CodeCard';
import { KeyPicture } from './Pictures';
import { Poster } from './Poster';

export function RecoveryCodeScreen({ code }) {
  const { t } = useText();
  return (
    <Poster picture={<KeyPicture />} title={t('auth.recoveryTitle')} text={t('auth.recoveryText')}>
      <CodeCard testID="recovery-code" label={t('auth.recoveryCode')} code={code} long />
      <Button
        label={t('common.copy')}
        icon="copy-outline"
        variant="secondary"
        onPress={() => copyText(code)}
      />
      <Button label={t('auth.recoveryKept')} onPress={() => holdRecoveryCode(null)} />
    </Poster>
  );
}
