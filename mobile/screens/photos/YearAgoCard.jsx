/** Home's date of a year ago, when it has photos to show. */
import { inOrder } from '@couple-wallet/core/photos/album';
import { useText } from '@/locales';
import { whenText } from '../dates/wording';
import { AlbumEntry } from './Album';

export default function YearAgoCard({ date, photos, view }) {
  const caption = whenText({ ...date, endsAt: null }, view, useText());
  return <AlbumEntry date={date} photos={inOrder(photos)} caption={caption} isLarge />;
}
