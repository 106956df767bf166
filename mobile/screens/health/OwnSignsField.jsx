/** Her own signs in the log's form, with a chip that adds another. */
import { bySignName } from '@couple-wallet/core/cycle/signs';
import { Chip, ChipRow } from '@/components/Chip';
import { Labelled } from '@/components/Labelled';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

/** An archived sign is offered only on a day that had it, which `saved` lists. */
export function OwnSignsField({ signs, saved = [], value, error, onChange }) {
  const { t } = useText();
  const label = t('health.fields.signs');
  const offered = signs.filter(({ id, archived }) => !archived || saved.includes(id));
  const without = (id) => value.filter((other) => other !== id);
  async function add() {
    const id = await openSheet('ownSign');
    if (id) onChange([...without(id), id]);
  }
  return (
    <Labelled label={label} error={error}>
      <ChipRow role="group" aria-label={label}>
        {offered.sort(bySignName).map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            chosen={value.includes(id)}
            onPress={() => onChange(value.includes(id) ? without(id) : [...value, id])}
          />
        ))}
        <Chip icon="add" label={t('health.ownSigns.add')} onPress={add} />
      </ChipRow>
    </Labelled>
  );
}
