/** Choosing a time zone by searching for a city or a country. It closes with the zone's name. */
import { foldForSearch } from '@couple-wallet/core/text';
import { isZone, wallClock } from '@couple-wallet/core/zones';
import KNOWN_ZONES from '@vvo/tzdb/raw-time-zones.json';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SPACE } from '@/constants/layout';
import { useDeviceZone, useNow } from '@/hooks/clock';
import { useText } from '@/locales';
import { zoneCity } from './ZoneField';

const PLACES = new Map(
  KNOWN_ZONES.map(({ name, countryName, mainCities, group }) => [
    name,
    [countryName, ...mainCities, ...group].join(' '),
  ]),
);

// The zones given first stay on top; they may be aliases that the list has under another name.
const listZones = (first, t) =>
  [...new Set([...first, ...PLACES.keys()])].map((zone) => {
    const city = zoneCity(zone, t);
    const words = `${city} ${zone} ${PLACES.get(zone) ?? ''}`.replace(/_/g, ' ');
    return { zone, city, words: foldForSearch(words) };
  });

export default function ZoneSheet({ value, close }) {
  const { t, formatTime } = useText();
  const now = useNow();
  const deviceZone = useDeviceZone();
  const [search, setSearch] = useState('');
  const zones = useMemo(() => listZones([value, deviceZone], t), [value, deviceZone, t]);
  const wanted = foldForSearch(search.trim()).replace(/_/g, ' ');

  // An older phone may lack the newest zones.
  const renderZone = ({ item: { zone, city } }) =>
    isZone(zone) && (
      <Row
        plain
        role="radio"
        aria-checked={zone === value}
        icon={zone === value ? 'checkmark-circle' : 'ellipse-outline'}
        title={city}
        note={zone === deviceZone ? t('settings.zones.device', { zone }) : zone}
        detail={formatTime(wallClock(now, zone).time)}
        onPress={() => close(zone)}
      />
    );
  return (
    <Sheet title={t('settings.zones.title')} scroll={false}>
      <Field
        label={t('settings.zones.search')}
        icon="search"
        autoCorrect={false}
        value={search}
        onChange={setSearch}
        style={styles.search}
      />
      <FlatList
        data={zones.filter(({ words }) => words.includes(wanted))}
        renderItem={renderZone}
        keyExtractor={({ zone }) => zone}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState text={t('settings.zones.noMatch')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.sm },
  list: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg, gap: SPACE.xs },
});
