/** The calendar's own settings, and the ways in from and out to other calendars. */
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Toggle } from '@/components/Toggle';
import { useAccount } from '@/hooks/account';
import { usePreferences } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { showProblem, tellIfRefused } from '@/hooks/toasts';
import { exportDates } from '@/hooks/transfer/exports';
import { savePreferences } from '@/hooks/writes';
import { useText } from '@/locales';
import { TogetherSinceField } from '../settings/CoupleFields';

const FIRST_WEEKDAYS = [0, 1, 6];

export default function OptionsSheet() {
  const { t, formatWeekday } = useText();
  const { tracker } = useAccount();
  const preferences = usePreferences();
  const preference = (name) => ({
    label: t(`dates.fields.${name}`),
    value: preferences[name],
    onChange: (value) => savePreferences({ [name]: value }).then(tellIfRefused),
  });
  return (
    <Sheet title={t('dates.options')}>
      <TogetherSinceField />
      <ChipGroup
        {...preference('firstWeekday')}
        options={FIRST_WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'long') }))}
      />
      {tracker && <Toggle {...preference('showCycleOnDates')} hint={t('health.estimateLabel')} />}
      <SectionHeading title={t('dates.otherCalendars')} />
      <Button
        label={t('dates.import')}
        icon="download-outline"
        variant="secondary"
        onPress={() => openSheet('dateImport')}
      />
      <Button
        label={t('dates.exportAll')}
        icon="share-outline"
        variant="secondary"
        onPress={() => exportDates().catch(showProblem)}
      />
    </Sheet>
  );
}
