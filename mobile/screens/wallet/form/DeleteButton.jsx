/** The bin in the corner of an editor. It deletes at once, and offers Undo. */
import { IconButton } from '@/components/Button';
import { useTask } from '@/hooks/task';
import { showUndo } from '@/hooks/toasts';
import { deleteRecord } from '@/hooks/writes';
import { useText } from '@/locales';

/** `message` is the toast's text. */
export function DeleteButton({ kind, id, message, onDeleted }) {
  const { t } = useText();
  const { run } = useTask(async () => {
    showUndo(message, await deleteRecord(kind, id));
    onDeleted();
  });
  return <IconButton label={t('common.delete')} icon="trash-outline" tone="danger" onPress={run} />;
}
