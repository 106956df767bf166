/** What both import sheets show before and after their preview. */
import { Button } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Sheet, useSheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSyncStatus } from '@/hooks/sync';
import { useText } from '@/locales';

/** Explains where a file comes from, and why the last one was refused. */
export function ChooseStep({ title, intro, sources, flow }) {
  const { t, problemText } = useText();
  const { offline } = useSyncStatus();
  const footer = (
    <>
      {flow.problem && <Notice tone="error" title={flow.name} text={problemText(flow.problem)} />}
      {offline && !flow.problem && <Notice tone="warning" text={t('transfer.needsConnection')} />}
      <Button icon="document-attach-outline" label={t('transfer.choose')} onPress={flow.choose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      <Text>{intro}</Text>
      <Stack gap="sm">
        {sources.map(({ name, icon, tint }) => (
          <Row key={name} plain icon={icon} tint={tint} title={t(`transfer.sources.${name}`)}>
            <Text variant="small" tone="muted">
              {t(`transfer.howTo.${name}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Sheet>
  );
}

/** The upload's progress, and then the wait for the server. */
export function ReadingStep({ title, flow }) {
  const { t } = useText();
  const sent = flow.progress >= 1;
  const percent = Math.floor(flow.progress * 100) || 0;
  const status = sent ? t('transfer.reading') : t('transfer.sending', { percent });
  const footer = <Button variant="secondary" label={t('common.cancel')} onPress={flow.cancel} />;
  return (
    <Sheet title={title} footer={footer}>
      <Text variant="strong" center>
        {flow.name}
      </Text>
      {sent ? <Loading label={status} /> : <ProgressBar label={status} value={flow.progress} />}
      <Text variant="small" tone="muted" center>
        {status}
      </Text>
    </Sheet>
  );
}

/** Under a preview: why confirming failed, and the button that confirms. */
export function ConfirmFooter({ flow, label, disabled, onConfirm }) {
  const { problemText } = useText();
  return (
    <>
      {flow.problem && <Notice tone="error" text={problemText(flow.problem)} />}
      <Button label={label} busy={flow.saving} disabled={disabled} onPress={onConfirm} />
    </>
  );
}

/** A preview of a file that holds nothing new; `children` say what was skipped. */
export function NothingNewStep({ title, flow, children }) {
  const { t } = useText();
  const reason = flow.preview.unchanged > 0 ? 'transfer.alreadyHere' : 'transfer.nothingFound';
  const footer = (
    <Button variant="secondary" label={t('transfer.chooseAnother')} onPress={flow.choose} />
  );
  return (
    <Sheet title={title} footer={footer}>
      <EmptyState icon="file-tray-outline" title={t('transfer.nothingNew')} text={t(reason)} />
      {children}
    </Sheet>
  );
}

/** Says what came in. */
export function DoneStep({ title, headline, text }) {
  const { t } = useText();
  const { close } = useSheet();
  return (
    <Sheet title={title} footer={<Button label={t('common.done')} onPress={close} />}>
      <Stack role="status" aria-live="polite">
        <EmptyState icon="checkmark-circle" tint="green" title={headline} text={text} />
      </Stack>
    </Sheet>
  );
}
