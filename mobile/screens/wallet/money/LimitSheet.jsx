/** Setting or removing the monthly limit of a category or, with no id, of all spending. */
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/hooks/account';
import { useRecordForm } from '@/hooks/recordForm';
import { useCategories } from '@/hooks/wallet/categories';
import { optionalAmount } from '@/hooks/wallet/amounts';
import { useText } from '@/locales';
import { AmountField } from '../form/AmountField';

export default function LimitSheet({ id, draft, close }) {
  const { t } = useText();
  const { couple } = useAccount();
  const category = useCategories().find(id);
  const form = useRecordForm({
    kind: id ? 'categories' : 'settings',
    id: id ?? couple?.id,
    draft,
    toTyped: ({ monthlyLimit }) => ({ amount: String(monthlyLimit ?? '') }),
    toRecord: ({ amount }) => ({ monthlyLimit: optionalAmount(amount) }),
    fieldFor: { monthlyLimit: 'amount' },
    onSaved: close,
  });
  const name = id ? category.label : t('wallet.limits.month');
  return (
    <Sheet title={t('wallet.limits.edit', { name })} form={form}>
      <AmountField form={form} autoFocus hint={t('wallet.limits.hint')} />
    </Sheet>
  );
}
