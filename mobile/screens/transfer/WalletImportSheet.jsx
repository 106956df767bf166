/** Brings in spending from another app or a statement, and lists the imports that can be undone. */
import { MOST_TEXT_BYTES } from '@couple-wallet/core/transfer/limits';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useSheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTask } from '@/hooks/task';
import { useFileImport } from '@/hooks/transfer/fileImport';
import { undoWalletImport, useWalletImports } from '@/hooks/transfer/walletImports';
import { useText } from '@/locales';
import { ChooseStep, DoneStep, ReadingStep } from './ImportSteps';
import { QuestionStep } from './QuestionStep';
import { WalletPreview } from './WalletPreview';

const SOURCES = [
  { name: 'moneyApps', icon: 'wallet', tint: 'orange' },
  { name: 'statement', icon: 'card', tint: 'blue' },
  { name: 'own', icon: 'download', tint: 'green' },
];

function UndoButton({ made, onUndone, ...button }) {
  const { busy, run } = useTask(async () => (await undoWalletImport(made)) && onUndone?.());
  return <Button variant="text" busy={busy} onPress={run} {...button} />;
}

function EarlierImports() {
  const { t, formatDay } = useText();
  const imports = useWalletImports();
  if (imports.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text variant="heading" role="heading">
        {t('transfer.wallet.earlier')}
      </Text>
      {imports.map((made) => {
        const name = made.name || t(`transfer.sources.${made.source}`);
        const [first, last] = [made.firstDay, made.lastDay].map((day) => formatDay(day, 'year'));
        const undo = (
          <UndoButton
            made={made}
            small
            label={t('common.undo')}
            spokenLabel={t('transfer.wallet.undoNamed', { name })}
          />
        );
        return (
          <Row
            key={made.id}
            title={name}
            note={t('transfer.span', { first, last })}
            trailing={undo}
          >
            <Text variant="small" tone="muted">
              {t('transfer.wallet.entries', { count: made.count })}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}

function WalletDoneStep({ title, flow }) {
  const { t } = useText();
  const { close } = useSheet();
  const { added: count, importId: id, keepsBalance } = flow.result;
  return (
    <DoneStep
      title={title}
      headline={t('transfer.wallet.done', { count })}
      text={t(keepsBalance ? 'transfer.wallet.doneKept' : 'transfer.wallet.doneChanged')}
    >
      {id && <UndoButton made={{ id, count }} label={t('transfer.wallet.undo')} onUndone={close} />}
    </DoneStep>
  );
}

export default function WalletImportSheet() {
  const { t } = useText();
  const flow = useFileImport({ url: '/wallet/import', mostBytes: () => MOST_TEXT_BYTES });
  const step = { title: t('transfer.wallet.title'), flow };
  if (flow.step === 'reading') return <ReadingStep {...step} />;
  if (flow.step === 'question') return <QuestionStep {...step} sort="wallet" />;
  if (flow.step === 'preview') return <WalletPreview {...step} />;
  if (flow.step === 'done') return <WalletDoneStep {...step} />;
  return (
    <ChooseStep {...step} intro={t('transfer.wallet.intro')} sources={SOURCES}>
      <EarlierImports />
    </ChooseStep>
  );
}
