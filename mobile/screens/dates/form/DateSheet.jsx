/** Adds or edits a date or an idea. A title and a day are enough; the rest waits behind chips. */
import { anniversaryCount } from '@couple-wallet/core/calendar/anniversaries';
import { timesFrom } from '@couple-wallet/core/calendar/clockFields';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Toggle } from '@/components/Toggle';
import { SPACE } from '@/constants/layout';
import { useCalendarView } from '@/hooks/dates/calendar';
import { describeDateForm } from '@/hooks/dates/dateForm';
import { useRecordForm } from '@/hooks/recordForm';
import { useText } from '@/locales';
import { ZoneField } from '../../settings/ZoneField';
import { LastTimeHere } from '../LastTimeHere';
import { ChecklistFields } from './ChecklistFields';
import { EmojiField } from './EmojiField';
import { asAnniversary, useExtras } from './extras';
import { PlaceField } from './PlaceField';
import { RepeatFields } from './RepeatFields';
import { SurpriseField } from './SurpriseField';
import { TripField } from './TripField';
import { WhenFields } from './WhenFields';
import { WhoField } from './WhoField';

const TITLES = { date: ['dates.add', 'dates.edit'], idea: ['dates.addIdea', 'dates.editIdea'] };

/** The date as the form now has it, as far as overlaps, trips and "last time here" need it. */
function plannedDate(id, values) {
  const { place, anniversary, who, tripId } = values;
  return { id, place, anniversary, who, tripId, ...timesFrom(values) };
}

function ExtraChips({ offered }) {
  const { t } = useText();
  if (offered.length === 0) return null;
  return (
    <View style={styles.chips}>
      <ChipRow>
        {offered.map(({ name, icon, ask }) => (
          <Chip key={name} label={t(`dates.extras.${name}`)} icon={icon} onPress={ask} />
        ))}
      </ChipRow>
    </View>
  );
}

/** Closes with the saved form's values. `fallback` is what to start from if the date is gone. */
export default function DateSheet({ id, draft, fallback, close }) {
  const { t } = useText();
  const view = useCalendarView();
  const [{ date, series, options }] = useState(() => describeDateForm(id, view.zone));
  const form = useRecordForm({
    ...options,
    draft,
    defaults: fallback,
    onSaved: () => close(form.values),
  });
  const extras = useExtras(form, date, view.zone);
  const { values, field } = form;
  const planned = plannedDate(date?.id, values);
  const isLaterYear = Boolean(date) && anniversaryCount(view.events, date) > 0;
  const labelled = (name) => ({ label: t(`dates.fields.${name}`), ...field(name) });
  if (date?.withheld) {
    return (
      <Sheet title={t('dates.aSurprise')} form={form}>
        <WhenFields {...{ form, extras, planned, view }} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t(TITLES[values.day ? 'date' : 'idea'][date ? 1 : 0])} form={form}>
      <Field
        {...labelled('title')}
        placeholder={t(values.day ? 'dates.titleHint' : 'dates.ideaHint')}
        prefix={values.emoji || undefined}
        autoFocus={!values.title}
        returnKeyType="done"
      />
      <WhenFields {...{ form, extras, planned, view }}>
        {extras.shows('zone') && <ZoneField {...labelled('zone')} />}
        {extras.shows('anniversary') && (
          <Toggle
            {...labelled('anniversary')}
            hint={isLaterYear ? undefined : t('dates.anniversaryHint')}
            onChange={(on) => form.set(asAnniversary(on))}
          />
        )}
        {extras.shows('repeat') && <RepeatFields {...{ form, date, series }} />}
        <ExtraChips offered={extras.offered.filter(({ needs }) => needs)} />
        {values.repeat.kind === 'none' && (
          <TripField {...{ date, planned, view }} {...field('tripId')} />
        )}
      </WhenFields>
      <WhoField {...field('who')} />
      <PlaceField view={view} {...field('place')} />
      <LastTimeHere date={planned} view={view} />
      <Field {...labelled('memo')} multiline />
      {Boolean(draft?.memory) && <Field {...labelled('memory')} multiline />}
      {extras.shows('budget') && (
        <Field
          {...labelled('budget')}
          prefix="¥"
          inputMode="numeric"
          autoFocus={extras.wasAsked('budget')}
        />
      )}
      {extras.shows('checklist') && <ChecklistFields {...field('checklist')} />}
      {extras.shows('emoji') && <EmojiField {...field('emoji')} />}
      <SurpriseField {...{ form, date }} offered={extras.shows('surprise')} />
      <ExtraChips offered={extras.offered.filter(({ needs }) => !needs)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: -SPACE.sm } });
