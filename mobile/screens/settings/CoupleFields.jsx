/** The couple's settings that more than one screen offers. Each saves as soon as it is changed. */
import { DayField } from '@/components/DayField';
import { Select } from '@/components/Select';
import { useToday } from '@/hooks/clock';
import { useCoupleField } from '@/hooks/settings/instantField';
import { useText } from '@/locales';

const CLOSING_DAYS = Array.from({ length: 28 }, (_, index) => index + 1);

export function TogetherSinceField() {
  const { t } = useText();
  const today = useToday(useCoupleField('timezone').value);
  return (
    <DayField
      label={t('dates.fields.togetherSince')}
      hint={t('dates.togetherHint')}
      optional
      max={today}
      {...useCoupleField('togetherSince')}
    />
  );
}

export function ClosingDayField() {
  const { t } = useText();
  return (
    <Select
      label={t('settings.closingDay')}
      hint={t('settings.closingDayHint')}
      options={CLOSING_DAYS.map((day) => ({
        value: day,
        label: t('settings.dayOfMonth', { day }),
      }))}
      {...useCoupleField('closingDay')}
    />
  );
}
