/** For the partner: the signs that she usually has in the next few days, from the logs that he sees. */
import { comingSigns } from '@couple-wallet/core/cycle/support';
import { Notice } from '@/components/Notice';
import { usePatterns } from '@/hooks/health/patterns';
import { useText } from '@/locales';
import { listOf, signName } from './wording';

export function ComingSigns({ view }) {
  const words = useText();
  const { prediction, today, owner } = view;
  const patterns = usePatterns(view);
  const isCurrent = patterns && prediction && today <= prediction.likelyEnd;
  const signs = isCurrent ? comingSigns(patterns, prediction, today) : [];
  if (signs.length === 0) return null;
  return (
    <Notice
      tint="purple"
      icon="pulse"
      title={words.t('health.help.coming', { name: owner.displayName })}
      text={listOf(
        words,
        signs.map((sign) => signName(words, sign)),
      )}
    />
  );
}
