/** Adding or editing a recurring entry, and pausing or ending it. */
import { patternFor } from '@couple-wallet/core/calendar/choices';
import { readRule } from '@couple-wallet/core/calendar/rule';
import { Chip, ChipRow } from '@/components/Chip';
import { DayField } from '@/components/DayField';
import { Select } from '@/components/Select';
import { Sheet } from '@/components/Sheet';
import { useRecord } from '@/hooks/records';
import { showToast } from '@/hooks/toasts';
import { takesCategory } from '@/hooks/wallet/entryForm';
import { useWalletToday } from '@/hooks/wallet/months';
import { hasEnded, useRecurringForm, useRuleActions } from '@/hooks/wallet/recurring';
import { useText } from '@/locales';
import { patternText } from '../../dates/wording';
import { AmountField } from '../form/AmountField';
import { DeleteButton } from '../form/DeleteButton';
import { CategoryField, NoteField, OwnPocketField, PayerField, TypeField } from '../form/fields';
import { Pair } from '../Pair';

const OFFERED = ['monthlyByDay', 'weekly', 'yearly'];

function ScheduleFields({ form }) {
  const text = useText();
  const { t } = text;
  const today = useWalletToday();
  const { day, choice, reschedule, values, errors } = form;
  const options = [...new Set([...OFFERED, choice.kind])].map((kind) => {
    const parts = kind === choice.kind ? readRule(values.repeat) : patternFor(kind, day);
    return { value: kind, label: patternText(parts, day, text) };
  });
  return (
    <>
      <DayField
        label={t(form.isNew ? 'wallet.recurring.firstDay' : 'wallet.recurring.nextDay')}
        min={form.isNew ? undefined : today}
        value={day}
        error={errors.firstOn}
        onChange={(chosen) => reschedule({ day: chosen })}
      />
      <Select
        label={t('wallet.recurring.repeats')}
        options={options}
        value={choice.kind}
        error={errors.repeat}
        onChange={(kind) => reschedule({ kind })}
      />
      <DayField label={t('wallet.recurring.lastDay')} optional {...form.field('lastOn')} />
    </>
  );
}

function RuleActions({ rule, onDone }) {
  const { t } = useText();
  const { togglePause, end } = useRuleActions(rule, onDone);
  if (hasEnded(rule, useWalletToday())) return null;
  return (
    <ChipRow>
      <Chip
        icon={rule.paused ? 'play' : 'pause'}
        label={t(rule.paused ? 'wallet.recurring.resume' : 'wallet.recurring.pause')}
        singleTap
        onPress={togglePause}
      />
      <Chip icon="stop" label={t('wallet.recurring.end')} onPress={end} />
    </ChipRow>
  );
}

export default function RecurringSheet({ id, draft, close }) {
  const { t } = useText();
  const stored = useRecord('recurring', id);
  function onSaved(record) {
    showToast(t('wallet.recurring.saved'));
    close(record);
  }
  const form = useRecurringForm({ id, draft, onSaved });
  const isFiled = takesCategory(form.values);
  const remove = stored && (
    <DeleteButton
      kind="recurring"
      id={id}
      message={t('wallet.recurring.deleted')}
      onDeleted={close}
    />
  );
  return (
    <Sheet title={t(`wallet.recurring.${form.isNew ? 'add' : 'edit'}`)} form={form} action={remove}>
      {stored && <RuleActions rule={stored} onDone={() => !form.dirty && close()} />}
      <AmountField
        form={form}
        autoFocus={form.isNew && !draft}
        hint={form.isNew ? undefined : t('wallet.recurring.amountHint')}
      />
      <Pair>
        {form.isNew && <TypeField form={form} />}
        <PayerField form={form} />
      </Pair>
      {isFiled && <CategoryField form={form} />}
      <NoteField form={form} placeholder={isFiled ? t('wallet.recurring.example') : undefined} />
      <ScheduleFields form={form} />
      {isFiled && <OwnPocketField form={form} />}
    </Sheet>
  );
}
