/** The year's album in its review: a cover of its best photos, and each month's best dates. */
import { spanOf } from '@couple-wallet/core/calendar/when';
import { PHOTOS_AN_ENTRY } from '@couple-wallet/core/photos/album';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { Stars } from '../dates/Stars';
import { fullTitle } from '../dates/wording';
import Thumbnail from './Thumbnail';

/** The first photo large, and the others in columns of two beside it. */
export function Mosaic({ photos, isLarge }) {
  const [first, ...rest] = photos;
  const columns = [rest.slice(0, 2), rest.slice(2, 4)].filter((column) => column.length > 0);
  return (
    <View style={[styles.mosaic, columns.length > 1 && styles.wide]}>
      <Thumbnail photo={first} isLarge={isLarge} style={styles.first} />
      {columns.map((column) => (
        <View key={column[0].id} style={styles.column}>
          {column.map((photo) => (
            <Thumbnail key={photo.id} photo={photo} style={styles.small} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** A date as a page of the album. It opens the date. */
export function AlbumEntry({ date, photos, caption, isLarge }) {
  const text = useText();
  return (
    <Card onPress={() => openSheet('dateDetail', { id: date.id })} style={styles.entry}>
      {photos.length > 0 && <Mosaic photos={photos.slice(0, PHOTOS_AN_ENTRY)} isLarge={isLarge} />}
      <View style={styles.words}>
        <Text variant="strong">{fullTitle(date, text)}</Text>
        <Stack row wrap gap="sm">
          <Text variant="small" tone="muted" style={styles.caption}>
            {joined(caption, date.place)}
          </Text>
          {Boolean(date.rating) && <Stars rating={date.rating} size={14} />}
        </Stack>
        {Boolean(date.memory) && (
          <Text variant="small" numberOfLines={4}>
            {date.memory}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** `months` is from albumOf. */
export function AlbumMonths({ months, zone }) {
  const { formatMonth, formatDay } = useText();
  return months.map(({ month, entries }) => (
    <Stack key={month} gap="sm">
      <SectionHeading title={formatMonth(month, 'long')} />
      {entries.map((entry) => (
        <AlbumEntry
          key={entry.date.id}
          {...entry}
          caption={formatDay(spanOf(entry.date, zone).first, 'weekday')}
        />
      ))}
    </Stack>
  ));
}

const styles = StyleSheet.create({
  mosaic: { width: '100%', aspectRatio: 16 / 10, flexDirection: 'row', gap: SPACE.xs },
  wide: { aspectRatio: 2 },
  first: { flex: 2 },
  column: { flex: 1, gap: SPACE.xs },
  small: { flex: 1 },
  entry: { padding: SPACE.sm, gap: 0 },
  words: { padding: SPACE.sm, gap: 2 },
  caption: { flexShrink: 1 },
});
