/** The user's name, tracker role and language. */
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Select } from '@/components/Select';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { SPACE } from '@/constants/layout';
import { updateProfile, useAccount } from '@/hooks/account';
import { useInstantField, usePreferenceField } from '@/hooks/settings/instantField';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

export function Profile() {
  const { t } = useText();
  const { user, partner } = useAccount();
  const role = useInstantField(user.isTracker, (isTracker) => updateProfile({ isTracker }));
  const languages = [null, 'en', 'ja'].map((value) => ({
    value,
    label: t(`settings.languages.${value ?? 'device'}`),
  }));
  return (
    <Card style={styles.fields}>
      <Row
        plain
        chevron
        title={t('settings.displayName')}
        note={user.displayName}
        onPress={() => openSheet('displayName')}
      />
      {partner?.isTracker ? (
        <Row plain title={t('settings.trackerRole')}>
          <Text variant="small" tone="muted">
            {t('settings.trackerTaken', { name: partner.displayName })}
          </Text>
        </Row>
      ) : (
        <Toggle label={t('settings.tracker')} hint={t('settings.trackerHint')} {...role} />
      )}
      <Select
        label={t('settings.language')}
        options={languages}
        {...usePreferenceField('language')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.lg } });
