/** A labelled time zone, which opens the list of them. */
import { Labelled } from '@/components/Labelled';
import { PickerBox } from '@/components/PickerBox';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

/** 'Los Angeles' for America/Los_Angeles, in the reader's language where the app knows the city. */
export function zoneCity(zone, t) {
  const city = zone.split('/').at(-1);
  return t(`settings.zones.cities.${city}`, { defaultValue: city.replace(/_/g, ' ') });
}

/** `value` is an IANA name. */
export function ZoneField({ label, hint, error, value, onChange }) {
  const { t } = useText();
  const city = zoneCity(value, t);
  async function choose() {
    const zone = await openSheet('zone', { value });
    if (zone) onChange(zone);
  }
  return (
    <Labelled {...{ label, hint, error }}>
      <PickerBox
        label={`${label}: ${city}`}
        error={error}
        shown={city}
        icon="globe-outline"
        onPress={choose}
      />
    </Labelled>
  );
}
