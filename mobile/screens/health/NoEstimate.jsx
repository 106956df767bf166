/** The top of the Health tab when nothing is predicted: a pause, or no start yet. */
import { openPause } from '@couple-wallet/core/cycle/pauses';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Stack } from '@/components/Stack';
import { makeStyles } from '@/components/theme';
import { SPACE } from '@/constants/layout';
import { changeTracking } from '@/hooks/health/tracking';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

export function NoEstimate({ view: { editable, owner, tracking, cycles, today } }) {
  const words = useText();
  const { t } = words;
  const styles = useStyles();
  const name = owner.displayName;
  const pause = openPause(tracking.pauses);
  if (pause) {
    return (
      <Card tint="purple" style={styles.empty}>
        <EmptyState
          icon="pause"
          tint="purple"
          title={t('health.pause.paused')}
          text={editable && t('health.pause.since', { day: words.nameDay(pause.from, today) })}
          action={
            editable && {
              label: t('health.pause.resume'),
              onPress: () => openSheet('cyclePause'),
              style: styles.onTint,
            }
          }
        />
      </Card>
    );
  }
  const resumed = editable && cycles?.length > 0;
  const isNew = editable && cycles?.length === 0 && !tracking.askedForPastStarts;
  const ownHint = isNew ? t('health.starts.question') : resumed && t('health.pause.waiting');
  return (
    <Card tint="pink" style={styles.empty}>
      <EmptyState
        icon="flower"
        tint="pink"
        title={t('health.noStart')}
        text={editable ? ownHint : t('health.partner.noStart', { name })}
      />
      {isNew && (
        <Stack gap="xs" style={styles.choices}>
          <Button small label={t('health.starts.add')} onPress={() => openSheet('pastStarts')} />
          <Stack row wrap gap="sm" style={styles.centred}>
            <Button
              small
              variant="text"
              label={t('health.starts.import')}
              onPress={() => openSheet('healthImport')}
            />
            <Button
              small
              variant="text"
              label={t('common.skip')}
              onPress={() => changeTracking({ askedForPastStarts: true })}
            />
          </Stack>
        </Stack>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  empty: { padding: 0, gap: 0 },
  choices: { margin: SPACE.lg, marginTop: -SPACE.sm, marginBottom: SPACE.sm },
  centred: { justifyContent: 'center' },
  onTint: { marginTop: SPACE.sm, backgroundColor: colors.background },
}));
