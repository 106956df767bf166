/** Says in which encoding a file that is not Unicode was read, and offers the other. */
import { Segmented } from '@/components/Segmented';
import { useText } from '@/locales';

export function EncodingChoice({ flow }) {
  const { t } = useText();
  const { encoding: used, encodingExample: example } = flow.sheet ?? flow.preview;
  if (!used) return null;
  // A calendar should be in Unicode, so one that is not may only be damaged.
  const offered = [...(flow.sheet ? [] : ['unicode']), 'japanese', 'western'];
  return (
    <Segmented
      hideLabel={false}
      label={t('transfer.encoding.label')}
      hint={t('transfer.encoding.hint', { used: t(`transfer.encoding.${used}`), example })}
      options={offered.map((value) => ({ value, label: t(`transfer.encoding.${value}`) }))}
      value={flow.wanted?.encoding ?? used}
      onChange={(encoding) => flow.revise({ encoding, words: null })}
    />
  );
}
