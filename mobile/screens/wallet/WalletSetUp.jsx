/** The wallet's two first settings, as rows that open their sheets. */
import { formatYen, sumYen } from '@couple-wallet/core/money';
import { Row } from '@/components/Row';
import { useRecords } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useOpeningBalance } from '@/hooks/wallet/corrections';
import { useText } from '@/locales';

export default function WalletSetUp() {
  const { t } = useText();
  const opening = useOpeningBalance();
  const monthly = sumYen(useRecords('shares').filter(({ amount }) => amount));
  return (
    <>
      <Row
        icon="flag"
        tint="blue"
        title={t('wallet.sorts.opening')}
        note={opening ? formatYen(opening.amount) : t('wallet.opening.about')}
        chevron
        onPress={() => openSheet('openingBalance')}
      />
      <Row
        icon="people"
        tint="green"
        title={t('wallet.payingIn.amounts')}
        note={
          monthly > 0
            ? t('wallet.payingIn.together', { amount: formatYen(monthly) })
            : t('wallet.payingIn.about')
        }
        chevron
        onPress={() => openSheet('payingIn')}
      />
    </>
  );
}
