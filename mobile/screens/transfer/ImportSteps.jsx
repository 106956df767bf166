/** What every import's sheet shows before, around and after its preview. */
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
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
export function ChooseStep({ title, intro, sources, flow, children }) {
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
      {children}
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

/** Under a preview: why confirming failed, and the button that confirms. `isEmpty` offers another file. */
export function ConfirmFooter({ flow, label, isEmpty, disabled, onConfirm }) {
  const { t, problemText } = useText();
  const busy = Boolean(flow.saving || flow.wanted);
  const isDoubted = flow.preview.warnings?.length > 0;
  const button = isEmpty
    ? { variant: 'secondary', label: t('transfer.chooseAnother'), onPress: flow.choose }
    : { label: isDoubted ? t('transfer.anyway', { label }) : label, disabled, onPress: onConfirm };
  return (
    <>
      {flow.problem && <Notice tone="error" text={problemText(flow.problem)} />}
      <Button busy={busy} {...button} />
    </>
  );
}

/** Heads the preview of a file that holds nothing new. */
export function NothingNew({ preview }) {
  const { t } = useText();
  const reason = preview.unchanged > 0 ? 'transfer.alreadyHere' : 'transfer.nothingFound';
  return <EmptyState icon="file-tray-outline" title={t('transfer.nothingNew')} text={t(reason)} />;
}

/** Heads a preview with the file's source, its main figure and the days that it covers. */
export function FoundCard({ source, figure, first, last, children }) {
  const { t, formatDay } = useText();
  return (
    <Card tint="summary" style={{ gap: 0 }}>
      <Text variant="label" center>
        {t(`transfer.sources.${source}`)}
      </Text>
      <Text variant="figure" center>
        {figure}
      </Text>
      {children}
      <Text variant="small" center>
        {t('transfer.span', { first: formatDay(first, 'year'), last: formatDay(last, 'year') })}
      </Text>
    </Card>
  );
}

/** Says what came in. `children` are further buttons. */
export function DoneStep({ title, headline, text, children }) {
  const { t } = useText();
  const { close } = useSheet();
  const footer = (
    <>
      <Button label={t('common.done')} onPress={close} />
      {children}
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      <Stack role="status" aria-live="polite">
        <EmptyState icon="checkmark-circle" tint="green" title={headline} text={text} />
      </Stack>
    </Sheet>
  );
}
