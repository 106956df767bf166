/** What a health file would add, and the question of who may read it. */
import { useState } from 'react';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useAccount } from '@/hooks/account';
import { useTracking } from '@/hooks/records';
import { useText } from '@/locales';
import { ConfirmFooter, NothingNewStep } from './ImportSteps';
import { SkippedList } from './SkippedList';

const STARTS_SHOWN = 3;

function Found({ preview: { source, added, unchanged, found } }) {
  const { t, formatDay } = useText();
  const [first, last] = [found.first, found.last].map((day) => formatDay(day, 'year'));
  const latest = found.starts.slice(-STARTS_SHOWN).map((day) => formatDay(day, 'year'));
  const figure = (count) => t('transfer.figure', { number: count });
  return (
    <Stack gap="sm">
      <Card tint="summary" style={{ gap: 0 }}>
        <Text variant="label" center>
          {t(`transfer.sources.${source}`)}
        </Text>
        <Text variant="figure" center>
          {t('transfer.health.days', { count: added })}
        </Text>
        <Text variant="small" center>
          {t('transfer.span', { first, last })}
        </Text>
      </Card>
      <Row
        plain
        icon="water-outline"
        title={t('transfer.health.periods')}
        value={figure(found.starts.length)}
      >
        {latest.length > 0 && (
          <Text variant="small" tone="muted">
            {t('transfer.health.latest', { days: latest.reverse().join(' · ') })}
          </Text>
        )}
      </Row>
      <Row
        plain
        icon="thermometer-outline"
        title={t('transfer.health.temperatures')}
        value={figure(found.temperatures)}
      />
      {unchanged > 0 && (
        <Row
          plain
          icon="checkmark-done-outline"
          title={t('transfer.health.kept')}
          value={figure(unchanged)}
        />
      )}
    </Stack>
  );
}

export function HealthPreview({ title, flow }) {
  const { t } = useText();
  const { user, couple, partner, linked } = useAccount();
  const { historySharedWith } = useTracking(user.id);
  const asks = linked && user.isTracker;
  const [share, setShare] = useState(asks && historySharedWith === couple.id);
  const [restore, setRestore] = useState(false);
  const { added, skipped, ignoredColumns, csv } = flow.preview;
  const isCleared = ({ code }) => code === 'deleted_before';
  const cleared = skipped.filter(isCleared).length;
  const count = added + (restore ? cleared : 0);

  const leftOut = (
    <>
      {ignoredColumns.length > 0 && (
        <Notice text={t('transfer.health.ignoredColumns', { names: ignoredColumns.join(', ') })} />
      )}
      <SkippedList skipped={skipped.filter((item) => !isCleared(item))} />
    </>
  );
  if (added + cleared === 0) {
    return (
      <NothingNewStep title={title} flow={flow}>
        {leftOut}
      </NothingNewStep>
    );
  }

  // Apple's preview comes with its logs as CSV, so that the large file is uploaded only once.
  const confirm = () =>
    flow.confirm({ restore: Number(restore), ...(asks && { share: Number(share) }) }, csv);
  const name = partner?.displayName;
  const footer = (
    <ConfirmFooter
      flow={flow}
      label={t('transfer.health.confirm', { count })}
      disabled={count === 0}
      onConfirm={confirm}
    />
  );
  return (
    <Sheet title={title} footer={footer}>
      <Found preview={flow.preview} />
      {asks && (
        <Segmented
          hideLabel={false}
          label={t('transfer.health.whoReads')}
          hint={t(share ? 'transfer.health.sharedHint' : 'transfer.health.hiddenHint', { name })}
          options={[
            { value: false, label: t('transfer.health.onlyMe') },
            { value: true, label: t('transfer.health.partnerToo', { name }) },
          ]}
          value={share}
          onChange={setShare}
        />
      )}
      {cleared > 0 && (
        <Toggle
          label={t('transfer.health.restore', { count: cleared })}
          value={restore}
          onChange={setRestore}
        />
      )}
      {leftOut}
    </Sheet>
  );
}
