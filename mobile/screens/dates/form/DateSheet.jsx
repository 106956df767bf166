/** Adds or edits a date or an idea. A title and a day are enough; the rest waits behind chips. */
import { anniversaryCount } from '@couple-wallet/core/calendar/anniversaries';
import { timesFrom } from '@couple-wallet/core/calendar/clockFields';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Toggle } from '@/components/Toggle';
import { SPACE } from '@/constants/layout';
import { useCalendarView } from '@/hooks/dates/calendar';
import { useDateForm } from '@/hooks/dates/dateForm';
import { useText } from '@/locales';
import { ZoneField } from '../../settings/ZoneField';
import { LastTimeHere } from '../LastTimeHere';
import { ChecklistFields } from './ChecklistFields';
import { EmojiField } from './EmojiField';
import { asAnniversary, useExtras } from './extras';
import { PlaceField } from './PlaceField';
import { RepeatFields } from './RepeatFields';
import { WhenFields } from './WhenFields';

const TITLES = { date: ['dates.add', 'dates.edit'], idea: ['dates.addIdea', 'dates.editIdea'] };

/** The date as the form now has it, as far as overlaps and "last time here" need it. */
function usePlanned({ date, values }) {
  const { day, lastDay, startTime, endTime, zone, place, anniversary } = values;
  return useMemo(
    () => ({
      ...{ id: date?.id, place, anniversary },
      ...timesFrom({ day, lastDay, startTime, endTime, zone }),
    }),
    [date, day, lastDay, startTime, endTime, zone, place, anniversary],
  );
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

/** Closes with the saved form's values. */
export default function DateSheet({ id, draft, close }) {
  const { t } = useText();
  const view = useCalendarView();
  const form = useDateForm({ id, draft, onSaved: close });
  const extras = useExtras(form, view.zone);
  const planned = usePlanned(form);
  const { values, field, date } = form;
  const isLaterYear = Boolean(date) && anniversaryCount(view.events, date) > 0;
  const labelled = (name) => ({ label: t(`dates.fields.${name}`), ...field(name) });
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
        {extras.shows('repeat') && <RepeatFields form={form} />}
        <ExtraChips offered={extras.offered.filter(({ needs }) => needs)} />
      </WhenFields>
      <PlaceField view={view} {...field('place')} />
      <LastTimeHere date={planned} view={view} />
      <Field {...labelled('memo')} multiline />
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
      <ExtraChips offered={extras.offered.filter(({ needs }) => !needs)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: -SPACE.sm } });
