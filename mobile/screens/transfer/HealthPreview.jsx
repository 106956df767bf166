/** What a health file would add, and the question of who may read it. */
import { MOST_SIGNS } from '@couple-wallet/core/cycle/defaults';
import { useState } from 'react';
import { ChipGroup } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useAccount } from '@/hooks/account';
import { useTracking } from '@/hooks/records';
import { useText } from '@/locales';
import { EncodingChoice } from './EncodingChoice';
import { ConfirmFooter, FoundCard, NothingNew } from './ImportSteps';
import { LeftOut, Warnings } from './LeftOut';
import { SheetReading } from './SheetReading';

const STARTS_SHOWN = 3;
const SIGNS_OFFERED = 60;

function Found({ preview: { source, added, unchanged, found } }) {
  const { t, formatDay } = useText();
  const latest = found.starts.slice(-STARTS_SHOWN).map((day) => formatDay(day, 'year'));
  const figure = (count) => t('transfer.figure', { number: count });
  return (
    <Stack gap="sm">
      <FoundCard
        source={source}
        figure={t('transfer.health.days', { count: added })}
        first={found.first}
        last={found.last}
      />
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

/** Offers the file's unknown symptoms as signs of her own. */
function NewSigns({ flow }) {
  const { t } = useText();
  const { signs, roomForSigns } = flow.preview;
  const offered = signs.filter(({ status }) => status !== 'known').slice(0, SIGNS_OFFERED);
  if (offered.length === 0) return null;
  const added = offered.filter(({ status }) => status === 'added').map(({ name }) => name);
  const chosen = Array.isArray(flow.wanted?.signs) ? flow.wanted.signs : added;
  const isFull = chosen.length >= roomForSigns && chosen.length < offered.length;
  return (
    <ChipGroup
      multiple
      label={t('transfer.health.signs')}
      hint={t(isFull ? 'transfer.health.signsFull' : 'transfer.health.signsHint', {
        max: MOST_SIGNS,
      })}
      options={offered.map(({ name }) => ({ value: name, label: name }))}
      value={chosen}
      onChange={(names) => names.length <= roomForSigns && flow.revise({ signs: names })}
    />
  );
}

export function HealthPreview({ title, flow }) {
  const { t } = useText();
  const { user, couple, partner, linked } = useAccount();
  const { historySharedWith } = useTracking(user.id);
  const asks = linked && user.isTracker;
  const [share, setShare] = useState(asks && historySharedWith === couple.id);
  const [restore, setRestore] = useState(false);
  const { preview } = flow;
  const cleared = preview.skipped.filter(({ code }) => code === 'deleted_before').length;
  const count = preview.added + (restore ? cleared : 0);
  const isEmpty = preview.added + cleared === 0;
  const name = partner?.displayName;
  const footer = (
    <ConfirmFooter
      flow={flow}
      label={t('transfer.health.confirm', { count })}
      isEmpty={isEmpty}
      disabled={count === 0}
      onConfirm={() =>
        flow.confirm({ restore: Number(restore), share: asks ? Number(share) : null })
      }
    />
  );
  return (
    <Sheet title={title} footer={footer} full={Boolean(flow.sheet)}>
      <Warnings warnings={preview.warnings} />
      {isEmpty ? <NothingNew preview={preview} /> : <Found preview={preview} />}
      {asks && !isEmpty && (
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
      <NewSigns flow={flow} />
      <EncodingChoice flow={flow} />
      <SheetReading sort="logs" flow={flow} folded={preview.source === 'drip'} />
      <LeftOut preview={preview} except={['deleted_before']} />
    </Sheet>
  );
}
