/** Her words for her partner, which he is shown around each period. */
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { useRecordForm } from '@/hooks/recordForm';
import { useTracking } from '@/hooks/records';
import { showToast } from '@/hooks/toasts';
import { useText } from '@/locales';

const SUGGESTIONS = ['warmth', 'dinner', 'quiet', 'company'];

export default function WhatHelpsSheet({ draft, close }) {
  const { t } = useText();
  const { user, partner, couple } = useAccount();
  const tracking = useTracking(user.id);
  const name = partner?.displayName;
  const form = useRecordForm({
    kind: 'tracking',
    id: user.id,
    draft,
    fixed: { whatHelpsFor: couple?.id ?? null },
    onSaved() {
      close();
      showToast(t('common.saved'));
    },
  });
  const { whatHelps } = form.values;
  const isUnshared = tracking.whatHelps !== '' && tracking.whatHelpsFor !== couple?.id;
  return (
    <Sheet title={t('health.help.title')} form={form}>
      <Text variant="small" tone="muted">
        {t('health.help.text', { name })}
      </Text>
      <Field
        {...form.field('whatHelps')}
        multiline
        hideLabel
        label={t('health.help.title')}
        hint={isUnshared && t('health.help.unshared', { name })}
      />
      <ChipRow>
        {SUGGESTIONS.map((key) => t(`health.help.suggestions.${key}`))
          .filter((line) => !whatHelps.includes(line))
          .map((line) => (
            <Chip
              key={line}
              icon="add"
              label={line}
              onPress={() => form.set({ whatHelps: `${whatHelps.trim()}\n${line}`.trim() })}
            />
          ))}
      </ChipRow>
    </Sheet>
  );
}
