/** An amount that can be below zero, as an account's can. Number pads have no minus, so a switch gives it. */
import { Field } from '@/components/Field';
import { Toggle } from '@/components/Toggle';
import { useText } from '@/locales';

/** `name` is the form's field, which holds the text with its sign. */
export function SignedAmountField({ form, name, ...props }) {
  const { t } = useText();
  const field = form.field(name);
  const digits = field.value.replace(/^\s*[-−－ー]/, '');
  return (
    <>
      <Field prefix="¥" large inputMode="numeric" onSubmit={form.submit} {...field} {...props} />
      <Toggle
        label={t('wallet.overdrawn')}
        value={digits !== field.value}
        onChange={(below) => field.onChange(below ? `-${digits}` : digits)}
      />
    </>
  );
}
