/** One of the things that a sheet can leave open: its year, its order of dates, or what a point means. */
import { yearOf } from '@couple-wallet/core/days';
import { DAY_ORDERS } from '@couple-wallet/core/transfer/sheetRoles';
import { Select } from '@/components/Select';
import { useToday } from '@/hooks/clock';
import { useText } from '@/locales';

const YEARS_OFFERED = 40;

function optionsOf(name, today, t) {
  if (name === 'order') {
    return DAY_ORDERS.map((value) => ({ value, label: t(`transfer.order.${value}`) }));
  }
  if (name === 'thousands') {
    return [1, 0].map((value) => ({ value, label: t(`transfer.thousands.${value}`) }));
  }
  return Array.from({ length: YEARS_OFFERED }, (_, ago) => yearOf(today) - ago).map((value) => ({
    value,
    label: String(value),
  }));
}

/** `name` is 'year', 'order' or 'thousands'. */
export function AnswerField({ name, flow }) {
  const { t } = useText();
  const today = useToday();
  return (
    <Select
      label={t(`transfer.${name}.label`)}
      options={optionsOf(name, today, t)}
      value={(flow.wanted ?? flow.choices)[name] ?? null}
      onChange={(value) => flow.revise({ [name]: value })}
    />
  );
}
