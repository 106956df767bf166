/** The report of a month or a year: where the money went, when, and who paid in. */
import { FIRST_DAY, LAST_DAY, monthOf, yearOf } from '@couple-wallet/core/days';
import { formatYen } from '@couple-wallet/core/money';
import {
  daysOf,
  headlineOf,
  isYear,
  periodBefore,
  reportMonths,
  reportOf,
  spendingByWeek,
} from '@couple-wallet/core/wallet/report';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BelowFold } from '@/components/BelowFold';
import { Card } from '@/components/Card';
import { EmptyState, Loading } from '@/components/EmptyState';
import { SectionHeading } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { YearSwitcher } from '@/components/YearSwitcher';
import { usePreferences } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useComplete } from '@/hooks/sync';
import { useCategories } from '@/hooks/wallet/categories';
import { useMembers } from '@/hooks/wallet/members';
import { useEntriesIn, useWalletToday } from '@/hooks/wallet/months';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { MonthChooser } from '../MonthChooser';
import { CategoryPie } from './CategoryPie';
import { DepositBars, SpendingBars, SpendingLine } from './ReportCharts';
import { ReportTable } from './ReportTable';

const wordsFor = (period) => `wallet.report.${isYear(period) ? 'year' : 'month'}`;

const nameOf = (period, { t, formatMonth }, style) =>
  isYear(period) ? t('dates.year', { year: period }) : formatMonth(period, style);

function Comparison({ period, change, from, to, underWay }) {
  const text = useText();
  const { t, formatDayRange } = text;
  const days = formatDayRange(from, to);
  const before = nameOf(periodBefore(period), text, 'long');
  const key = underWay ? `${wordsFor(period)}.soFar` : 'wallet.report.against';
  return (
    <Text variant="small" center>
      {t(key, { change: formatYen(change, { signed: true }), days, period: before })}
    </Text>
  );
}

function Headline({ period, entries, total }) {
  const { t } = useText();
  const comparison = headlineOf(period, entries, useWalletToday());
  return (
    <Card tint="summary" accessible style={styles.total}>
      <Text variant="small" center>
        {t('wallet.spent')}
      </Text>
      <Text variant="figure" center>
        {formatYen(total)}
      </Text>
      {comparison && <Comparison period={period} {...comparison} />}
    </Card>
  );
}

function WeekBars({ month, entries }) {
  const { formatDayRange } = useText();
  const { firstWeekday } = usePreferences();
  const rows = spendingByWeek(month, entries, firstWeekday).map(({ amount, ...query }) => {
    const title = formatDayRange(query.from, query.to);
    return { label: title, amount, onPress: () => openSheet('reportEntries', { title, query }) };
  });
  return <SpendingBars rows={rows} />;
}

function Details({ period, entries, report, onShow }) {
  const { t, formatMonth } = useText();
  const payers = useMembers().map(({ id, displayName }) => ({
    name: displayName,
    amount: report.deposits.find(({ payerId }) => payerId === id)?.amount ?? 0,
  }));
  const thisMonth = monthOf(useWalletToday());
  const reached = report.trend.filter(({ month, amount }) => month <= thisMonth || amount !== 0);
  const months = reached.map(({ month, amount }) => ({
    label: formatMonth(month, 'long'),
    amount,
    onPress: () => onShow(month),
  }));
  return (
    <>
      <SectionHeading title={t(`${wordsFor(period)}.bars`)} />
      {isYear(period) ? (
        <SpendingBars rows={months} />
      ) : (
        <WeekBars month={period} entries={entries} />
      )}
      <SectionHeading title={t('wallet.report.byPartner')} />
      {report.deposits.length > 0 ? (
        <DepositBars payers={payers} />
      ) : (
        <Text tone="muted">{t(`${wordsFor(period)}.noDeposits`)}</Text>
      )}
      {report.corrections !== 0 && (
        <Text variant="small" tone="muted">
          {t('wallet.report.corrected', {
            amount: formatYen(report.corrections, { signed: true }),
          })}
        </Text>
      )}
      {!isYear(period) && (
        <>
          <SectionHeading title={t('wallet.report.trend')} />
          <SpendingLine trend={report.trend} />
        </>
      )}
    </>
  );
}

function Report({ period, onShow }) {
  const text = useText();
  const { t } = text;
  const categories = useCategories();
  const entries = useEntriesIn(reportMonths(period));
  const report = reportOf(period, entries);
  if (report.categories.length + report.deposits.length === 0 && report.corrections === 0) {
    const title = t(isYear(period) ? 'wallet.report.year.none' : 'wallet.noRecords');
    return <EmptyState icon="pie-chart" title={title} text={t('wallet.report.hint')} />;
  }
  const rows = report.categories.map((row) => ({ ...categories.find(row.categoryId), ...row }));
  const slices = rows.filter(({ amount }) => amount > 0);
  const openEntries = ({ categoryId, label }) =>
    openSheet('reportEntries', {
      title: joined(label, nameOf(period, text)),
      query: { categoryId, ...daysOf(period) },
    });
  return (
    <>
      <Headline period={period} entries={entries} total={report.total} />
      {rows.length > 0 && <SectionHeading title={t('wallet.report.byCategory')} />}
      {slices.length > 0 && <CategoryPie rows={slices} />}
      {rows.length > 0 && <ReportTable rows={rows} words={wordsFor(period)} onOpen={openEntries} />}
      <BelowFold key={period}>
        <Details {...{ period, entries, report, onShow }} />
      </BelowFold>
    </>
  );
}

export default function ReportSheet({ month: firstMonth }) {
  const { t } = useText();
  const [month, setMonth] = useState(firstMonth);
  const [span, setSpan] = useState('month');
  const complete = useComplete();
  const period = span === 'month' ? month : month.slice(0, 4);
  const spans = ['month', 'year'].map((value) => ({
    value,
    label: t(`wallet.report.${value}.name`),
  }));
  // A month chosen far down the year's page is shown from its top.
  const [jumps, setJumps] = useState(0);
  function showMonth(chosen) {
    setJumps(jumps + 1);
    setMonth(chosen);
    setSpan('month');
  }
  return (
    <Sheet key={jumps} title={t('wallet.report.title')} full>
      <Segmented label={t('wallet.report.span')} options={spans} value={span} onChange={setSpan} />
      {span === 'month' ? (
        <MonthChooser month={month} onChange={setMonth} />
      ) : (
        <YearSwitcher
          year={yearOf(month)}
          min={yearOf(FIRST_DAY)}
          max={yearOf(LAST_DAY)}
          onChange={(year) => setMonth(`${year}${month.slice(4)}`)}
        />
      )}
      {complete ? <Report period={period} onShow={showMonth} /> : <Loading />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ total: { gap: 0 } });
