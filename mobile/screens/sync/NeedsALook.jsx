/** The card that leads to "Needs a look", while there is anything in it. */
import { Row } from '@/components/Row';
import { useKeptChanges } from '@/hooks/keptChanges';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

export default function NeedsALook() {
  const { t } = useText();
  const count = useKeptChanges().length;
  if (count === 0) return null;
  return (
    <Row
      icon="alert-circle"
      tint="orange"
      title={t('sync.needsALook')}
      note={t('sync.waiting', { count })}
      chevron
      onPress={() => openSheet('needsALook')}
    />
  );
}
