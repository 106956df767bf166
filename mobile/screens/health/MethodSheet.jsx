/** "How this is estimated": the rule in her own numbers, the cycles behind it, and how it has fared. */
import { recentCycles } from '@couple-wallet/core/cycle/cycles';
import { reviewEstimates } from '@couple-wallet/core/cycle/history';
import { lastStartOf } from '@couple-wallet/core/cycle/prediction';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRefinedEstimate } from '@/hooks/health/refined';
import { useHealthView } from '@/hooks/health/view';
import { useText } from '@/locales';
import { cycleName, formatTemperature, rangeName } from './wording';

function Part({ title, text, children }) {
  return (
    <Stack gap="xs">
      <SectionHeading title={title} />
      {Boolean(text) && <Text variant="small">{text}</Text>}
      {children}
    </Stack>
  );
}

function Rule({ view: { prediction, today, startHidden } }) {
  const words = useText();
  const { t } = words;
  const count = prediction.basedOnCycles;
  const figures = {
    count,
    start: words.nameDay(lastStartOf(prediction), today),
    average: prediction.avgCycleDays,
    next: words.nameDay(prediction.nextPeriodStart, today),
  };
  const likely = {
    range: rangeName(words, prediction.likelyStart, prediction.likelyEnd, today),
    days: prediction.periodDays,
  };
  const fertile = {
    day: words.nameDay(prediction.ovulationDay, today),
    range: rangeName(words, prediction.fertileStart, prediction.fertileEnd, today),
  };
  const rule = startHidden ? 'unshared' : count > 0 ? 'average' : 'assumed';
  return (
    <>
      <Part title={t('health.nextPeriod')} text={t(`cycles.method.${rule}`, figures)}>
        <Text variant="small">{t('cycles.method.likely', likely)}</Text>
      </Part>
      <Part title={t('health.marks.fertile')} text={t('cycles.method.fertile', fertile)} />
    </>
  );
}

function Refined({ view }) {
  const words = useText();
  const { t } = words;
  const estimate = useRefinedEstimate(view);
  const title = t('cycles.method.refined');
  if (!estimate)
    return view.editable && <Part title={title} text={t('cycles.method.notRefined')} />;
  const { source, shift, from, days, nextPeriodStart, basedOnCycles: count } = estimate;
  const text = t(`cycles.method.${source}.${count > 0 ? 'own' : 'usual'}`, {
    day: words.nameDay(shift?.riseDay ?? from, view.today),
    line: shift && formatTemperature(shift.coverLine),
    next: words.nameDay(nextPeriodStart, view.today),
    days,
    cycles: count,
  });
  return (
    <Part title={title} text={text}>
      <Text variant="small">{t(`cycles.method.${source}.caution`)}</Text>
    </Part>
  );
}

function Cycles({ view: { cycles, today, editable } }) {
  const words = useText();
  const { t } = words;
  // Past estimates reach back six cycles further, where logs may be hidden from the partner.
  const review = reviewEstimates(cycles);
  const ignored = recentCycles(cycles).filter((cycle) => cycle.ignored && cycle.length);
  const outcome = ({ estimated, daysLate }) =>
    t(`cycles.method.${['early', 'onTime', 'late'][Math.sign(daysLate) + 1]}`, {
      day: words.formatDay(estimated),
      count: Math.abs(daysLate),
    });
  const row = (cycle, note) => (
    <Row
      key={cycle.start}
      plain
      title={cycleName(words, cycle, today)}
      note={note}
      value={t('common.days', { count: cycle.length })}
    />
  );
  return (
    <>
      {review && (
        <Part
          title={t('cycles.method.used')}
          text={
            editable &&
            t('cycles.method.review', {
              error: review.meanError.toFixed(1),
              inRange: review.inRange,
              total: review.estimates.length,
            })
          }
        >
          {review.estimates
            .map((estimate) => row(estimate.cycle, editable && outcome(estimate)))
            .reverse()}
        </Part>
      )}
      {ignored.length > 0 && (
        <Part title={t('cycles.method.ignored')}>
          {ignored.map((cycle) => row(cycle, t(`cycles.ignored.${cycle.ignored}`))).reverse()}
        </Part>
      )}
    </>
  );
}

export default function MethodSheet({ mode }) {
  const { t } = useText();
  const view = useHealthView(mode);
  return (
    <Sheet title={t('cycles.method.title')}>
      <Notice title={t('health.estimateLabel')} text={t('cycles.method.caution')} />
      {view.prediction && <Rule view={view} />}
      <Refined view={view} />
      {view.cycles && <Cycles view={view} />}
    </Sheet>
  );
}
