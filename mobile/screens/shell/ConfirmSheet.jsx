/** A question with its possible answers. */
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useText } from '@/locales';

export default function ConfirmSheet({ title, text, choices, cancelLabel, close }) {
  const { t } = useText();
  return (
    <Sheet title={title}>
      {Boolean(text) && <Text center>{text}</Text>}
      <Stack gap="sm">
        {choices.map(({ value, label, variant = 'secondary' }) => (
          <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
        ))}
        <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={close} />
      </Stack>
    </Sheet>
  );
}
