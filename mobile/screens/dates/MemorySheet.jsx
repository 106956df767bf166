/** A rating and a few words about a date. */
import { useState } from 'react';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { editOne } from '@/hooks/dates/changes';
import { useRecordForm } from '@/hooks/recordForm';
import { useText } from '@/locales';
import { DatePhotos } from '../photos/DatePhotos';
import { StarChoice } from './Stars';
import { withDate } from './withDate';

const remembered = ({ rating, memory }) => ({ rating, memory });

export default withDate(function MemorySheet({ date, close }) {
  const { t } = useText();
  const [opened] = useState(date);
  const form = useRecordForm({
    ...{ kind: 'events', id: date.id, record: opened },
    toTyped: remembered,
    save: (fields) => (Object.keys(fields).length > 0 ? editOne(opened, fields) : { problems: [] }),
    onSaved: () => close(),
  });
  return (
    <Sheet title={t('dates.howWas', { title: date.title })} form={form}>
      <StarChoice {...form.field('rating')} />
      <Field
        label={t('dates.fields.memory')}
        placeholder={t('dates.memoryHint')}
        multiline
        {...form.field('memory')}
      />
      <DatePhotos date={date} />
    </Sheet>
  );
});
