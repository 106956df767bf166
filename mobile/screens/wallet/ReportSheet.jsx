/** A month's report: where the money went, who paid in, and the last six months. */
import { addMonths } from '@couple-wallet/core/days';
import { formatYen } from '@couple-wallet/core/money';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BelowFold } from '@/components/BelowFold';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCategories } from '@/hooks/wallet/categories';
import { useMembers } from '@/hooks/wallet/members';
import { useReport } from '@/hooks/wallet/months';
import { useText } from '@/locales';
import { MonthChooser } from './MonthChooser';
import { CategoryPie, DepositBars, SpendingLine } from './ReportCharts';
import { ReportTable } from './ReportTable';

function Report({ month, report }) {
  const { t, formatMonth } = useText();
  const categories = useCategories();
  const rows = report.categories.map((row) => ({ ...categories.find(row.categoryId), ...row }));
  const payers = useMembers().map(({ id, displayName }) => ({
    name: displayName,
    amount: report.deposits.find(({ payerId }) => payerId === id)?.amount ?? 0,
  }));
  const change = formatYen(report.total - report.trend.at(-2).amount, { signed: true });
  return (
    <>
      <Card tint="summary" accessible style={styles.total}>
        <Text variant="small" center>
          {t('wallet.spent')}
        </Text>
        <Text variant="figure" center>
          {formatYen(report.total)}
        </Text>
        <Text variant="small" center>
          {t('wallet.report.against', { change, month: formatMonth(addMonths(month, -1), 'long') })}
        </Text>
      </Card>
      {rows.length > 0 && (
        <>
          <SectionHeading title={t('wallet.report.byCategory')} />
          <CategoryPie rows={rows.filter(({ amount }) => amount > 0)} />
          <ReportTable rows={rows} />
        </>
      )}
      <BelowFold>
        <SectionHeading title={t('wallet.report.byPartner')} />
        {report.deposits.length > 0 ? (
          <DepositBars payers={payers} />
        ) : (
          <Text tone="muted">{t('wallet.report.noDeposits')}</Text>
        )}
        <SectionHeading title={t('wallet.report.trend')} />
        <SpendingLine trend={report.trend} />
      </BelowFold>
    </>
  );
}

export default function ReportSheet({ month: firstMonth }) {
  const { t } = useText();
  const [month, setMonth] = useState(firstMonth);
  const report = useReport(month);
  return (
    <Sheet title={t('wallet.report.title')} full>
      <MonthChooser month={month} onChange={setMonth} />
      {report.total > 0 || report.deposits.length > 0 ? (
        <Report month={month} report={report} />
      ) : (
        <EmptyState icon="pie-chart" title={t('wallet.noRecords')} text={t('wallet.report.hint')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ total: { gap: 0 } });
