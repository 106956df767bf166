/** The lines of a date's checklist. A blank line always waits at the end, and is not saved. */
import { EVENT_LIMITS } from '@couple-wallet/core/calendar/defaults';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { Labelled } from '@/components/Labelled';
import { Stack } from '@/components/Stack';
import { newItem } from '@/hooks/dates/dateForm';
import { useText } from '@/locales';

const BLANK = { text: '' };

export function ChecklistFields({ value: items, error, onChange }) {
  const { t } = useText();
  const lines = items.length < EVENT_LIMITS.checklist ? [...items, BLANK] : items;
  const replace = (index, ...added) =>
    onChange([...items.slice(0, index), ...added, ...items.slice(index + 1)]);
  return (
    <Labelled label={t('dates.fields.checklist')} error={error}>
      {lines.map((item, index) => (
        <Stack key={index} row gap="xs">
          <Field
            label={t('dates.checklistItem', { number: index + 1 })}
            hideLabel
            placeholder={t('dates.checklistHint')}
            value={item.text}
            onChange={(text) => replace(index, item === BLANK ? newItem(text) : { ...item, text })}
            style={styles.field}
          />
          {item !== BLANK && (
            <IconButton
              label={t('dates.removeItem', { number: index + 1 })}
              icon="remove-circle-outline"
              tone="muted"
              onPress={() => replace(index)}
            />
          )}
        </Stack>
      ))}
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
