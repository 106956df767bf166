/** The ways onward at the foot of the Health tab. */
import { openPause } from '@couple-wallet/core/cycle/pauses';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { openSheet } from '@/hooks/sheets';
import { showProblem } from '@/hooks/toasts';
import { exportLogs } from '@/hooks/transfer/exports';
import { useText } from '@/locales';
import { openSharing } from './SharingQuestion';

export function HealthMenu({ view: { mode, editable, cycles, tracking, sharing } }) {
  const { t } = useText();
  const paused = openPause(tracking.pauses);
  const ownRows = [
    cycles?.length > 0 && [
      'print-outline',
      'cycles.summary.open',
      () => openSheet('doctorSummary'),
    ],
    sharing.coupleId && ['people-outline', 'health.sharing.title', openSharing],
    sharing.coupleId && ['heart-outline', 'health.help.title', () => openSheet('whatHelps')],
    ['pricetags-outline', 'health.fields.signs', () => openSheet('ownSigns')],
    [
      'pause-circle-outline',
      paused ? 'health.pause.resume' : 'health.pause.title',
      () => openSheet('cyclePause'),
    ],
    ['download-outline', 'health.import', () => openSheet('healthImport')],
    ['share-outline', 'health.export', () => exportLogs().catch(showProblem)],
  ].filter(Boolean);
  return (
    <>
      {cycles?.length > 0 && (
        <Row
          icon="stats-chart"
          tint="purple"
          title={t('cycles.history.title')}
          note={t('cycles.history.about')}
          chevron
          onPress={() => openSheet('cycleHistory', { mode })}
        />
      )}
      {editable && (
        <Card style={{ gap: 0, paddingVertical: 8 }}>
          {ownRows.map(([icon, key, onPress]) => (
            <Row key={key} plain chevron icon={icon} title={t(key)} onPress={onPress} />
          ))}
        </Card>
      )}
    </>
  );
}
