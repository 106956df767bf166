/** Everything typed that is in no record, newest first, each with its way back. */
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SPACE } from '@/constants/layout';
import {
  dismiss,
  isRefusedDelete,
  nameOf,
  putBack,
  typedTexts,
  useKeptChanges,
  wasSavedOtherwise,
  wayBack,
} from '@/hooks/keptChanges';
import { useTask } from '@/hooks/task';
import { showToast, showUndo } from '@/hooks/toasts';
import { useText } from '@/locales';

const SHOWN_AT_FIRST = 30;
const LABELS = { form: 'sync.reopen', atOnce: 'sync.putBack', retry: 'common.retry' };

function Entry({ kept }) {
  const styles = useStyles();
  const { t, problemText } = useText();
  const name = nameOf(kept);
  const way = wayBack(kept);
  const restoring = useTask(async () => {
    if ((await putBack(kept)) && way !== 'form') showToast(t('common.saved'));
  });
  const dismissing = useTask(async () => showUndo(t('sync.dismissed'), await dismiss(kept)));
  const action = (key, { run }) => ({
    label: t(key),
    spokenLabel: `${t(key)}: ${name}`,
    onPress: run,
  });
  const reason =
    (isRefusedDelete(kept) && 'notDeleted') ||
    (wasSavedOtherwise(kept) && 'savedOtherwise') ||
    kept.reason;
  return (
    <Notice
      tone="warning"
      icon={kept.reason === 'draft' ? 'create' : 'alert-circle'}
      title={name}
      text={t(`sync.reasons.${reason}`, { reason: kept.problem && problemText(kept.problem) })}
      actions={[
        ...(way ? [action(LABELS[way], restoring)] : []),
        action('sync.dismiss', dismissing),
      ]}
    >
      {typedTexts(kept).map(({ field, text }, place) => (
        <View key={place} style={styles.typed}>
          <Text variant="caption" tone="muted">
            {t([`sync.fields.${field}`, 'sync.fields.other'], {})}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
    </Notice>
  );
}

export default function NeedsALookSheet() {
  const { t } = useText();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const entries = [...useKeptChanges()].sort((a, b) => (a.at + a.id < b.at + b.id ? 1 : -1));
  return (
    <Sheet title={t('sync.needsALook')} full>
      {entries.length === 0 ? (
        <EmptyState
          icon="checkmark-circle"
          tint="green"
          title={t('sync.emptyTitle')}
          text={t('sync.emptyText')}
        />
      ) : (
        <Text variant="small" tone="muted">
          {t('sync.onlyYou')}
        </Text>
      )}
      {entries.slice(0, shown).map((kept) => (
        <Entry key={kept.id} kept={kept} />
      ))}
      {entries.length > shown && (
        <Button variant="text" label={t('sync.showMore')} onPress={() => setShown(2 * shown)} />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  typed: {
    marginTop: SPACE.xs,
    padding: SPACE.sm + 2,
    borderRadius: RADIUS.row,
    backgroundColor: colors.background,
  },
}));
