/** Says that this phone holds records which the server lost, and offers them as files. */
import { Notice } from '@/components/Notice';
import { discardLostCopy, exportLostCopy, filesOf, useLostCopies } from '@/hooks/lostCopies';
import { confirm } from '@/hooks/sheets';
import { useTask } from '@/hooks/task';
import { useText } from '@/locales';

function Copy({ copy }) {
  const { t } = useText();
  const exporting = useTask(async () => {
    const choices = filesOf(copy).map((value) => ({ value, label: t(`sync.lost.files.${value}`) }));
    const file = await confirm({
      title: t('sync.lost.export'),
      text: t('sync.lost.exportText'),
      choices,
    });
    if (file) await exportLostCopy(copy.id, file);
  });
  const discarding = useTask(async () => {
    const question = { title: t('sync.lost.discardTitle'), text: t('sync.lost.discardText') };
    if (await confirm({ ...question, confirmLabel: t('common.discard'), danger: true })) {
      await discardLostCopy(copy.id);
    }
  });
  return (
    <Notice
      tone="warning"
      title={t('sync.lost.title')}
      text={t('sync.lost.text')}
      actions={[
        { label: t('sync.lost.export'), onPress: exporting.run },
        { label: t('common.discard'), onPress: discarding.run },
      ]}
    />
  );
}

export default function LostCopy() {
  return useLostCopies().map((copy) => <Copy key={copy.id} copy={copy} />);
}
