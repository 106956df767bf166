/** The list of her own signs, with the archived ones last. */
import { MOST_SIGNS } from '@couple-wallet/core/cycle/defaults';
import { bySignName } from '@couple-wallet/core/cycle/signs';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { useRecords } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

export default function OwnSignsSheet() {
  const { t } = useText();
  const signs = [...useRecords('signs')].sort(
    (a, b) => a.archived - b.archived || bySignName(a, b),
  );
  return (
    <Sheet
      title={t('health.fields.signs')}
      footer={
        <Button icon="add" label={t('health.ownSigns.add')} onPress={() => openSheet('ownSign')} />
      }
    >
      {signs.length === 0 && (
        <EmptyState
          icon="pricetags"
          tint="purple"
          title={t('health.ownSigns.none')}
          text={t('health.ownSigns.about', { max: MOST_SIGNS })}
        />
      )}
      <Stack gap="xs">
        {signs.map(({ id, name, archived }) => (
          <Row
            key={id}
            plain
            chevron
            title={name}
            titleTone={archived ? 'muted' : undefined}
            detail={archived && t('health.ownSigns.archived')}
            onPress={() => openSheet('ownSign', { id })}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
