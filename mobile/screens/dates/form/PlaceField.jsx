/** The place, with those already visited on offer once the field has been entered. */
import { suggestPlaces, visitedPlaces } from '@couple-wallet/core/calendar/search';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { useText } from '@/locales';

const SUGGESTIONS = 4;

export function PlaceField({ view: { events, today }, ...field }) {
  const { t } = useText();
  const [suggesting, setSuggesting] = useState(false);
  const visited = useMemo(
    () => (suggesting ? visitedPlaces(events, today) : []),
    [suggesting, events, today],
  );
  const choose = (place) => {
    field.onChange(place);
    setSuggesting(false);
  };
  return (
    <View>
      <Field
        label={t('dates.fields.place')}
        icon="location-outline"
        onFocus={() => setSuggesting(true)}
        {...field}
      />
      <ChipRow>
        {suggestPlaces(visited, field.value, SUGGESTIONS).map((place) => (
          <Chip key={place} label={place} icon="time-outline" onPress={() => choose(place)} />
        ))}
      </ChipRow>
    </View>
  );
}
