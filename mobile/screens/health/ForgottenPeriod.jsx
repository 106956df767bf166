/** The question about a cycle so long that a period may have gone unlogged. */
import { lengthsBeyondRule } from '@couple-wallet/core/cycle/cycles';
import { findForgottenPeriod } from '@couple-wallet/core/cycle/forgotten';
import { Notice } from '@/components/Notice';
import { changeWithUndo } from '@/hooks/health/logging';
import { openSheet } from '@/hooks/sheets';
import { showProblem } from '@/hooks/toasts';
import { useText } from '@/locales';
import { cycleName } from './wording';

export function ForgottenPeriod({ view: { cycles, today } }) {
  const words = useText();
  const { t } = words;
  const found = findForgottenPeriod(cycles);
  // Where one long cycle follows another, they are hers and nothing was forgotten.
  if (!found || lengthsBeyondRule(cycles)?.length > 1) return null;
  const { cycle, usualDays, suggestedStart } = found;
  const answer = (name, fields) => ({
    label: t(`health.forgotten.${name}`),
    onPress: () =>
      changeWithUndo(t(`health.forgotten.${name}Done`), 'answerCycle', {
        day: cycle.start,
        ...fields,
      }).catch(showProblem),
  });
  return (
    <Notice
      tone="warning"
      icon="help-circle"
      title={t('health.forgotten.title')}
      text={t(cycle.ignored ? 'health.forgotten.tooLong' : 'health.forgotten.text', {
        cycle: cycleName(words, cycle, today),
        days: cycle.length,
        usual: usualDays,
      })}
      actions={[
        {
          label: t('health.forgotten.add'),
          onPress: () => openSheet('period', { first: suggestedStart }),
        },
        answer('leaveOut', { excludeCycle: true }),
        answer('keep', { longCycleKept: true }),
      ]}
    />
  );
}
