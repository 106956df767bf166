/** The row in Settings that saves every photo as a zip, and says how much room they take. */
import { PHOTO_LIMITS, megabytes } from '@couple-wallet/core/photos/limits';
import { Row } from '@/components/Row';
import { useRecords } from '@/hooks/records';
import { useTask } from '@/hooks/task';
import { useText } from '@/locales';

const exportPhotos = async () => (await import('@/hooks/photos/keeping')).exportPhotos();

/** Takes Row's props for its look, and shows nothing until there is a photo. */
export function ExportPhotosRow(look) {
  const { t, language } = useText();
  const photos = useRecords('photos').filter(({ bytes, setAsideAt }) => bytes && !setAsideAt);
  const { busy, run } = useTask(exportPhotos);
  if (photos.length === 0) return null;
  const used = photos.reduce((sum, { bytes }) => sum + bytes, 0);
  const [size, max] = [used, PHOTO_LIMITS.coupleBytes].map((bytes) =>
    megabytes(bytes).toLocaleString(language),
  );
  return (
    <Row
      {...look}
      icon="images-outline"
      title={t('photos.export')}
      note={busy ? t('photos.exporting') : t('photos.usage', { count: photos.length, size, max })}
      aria-busy={busy}
      onPress={run}
    />
  );
}
