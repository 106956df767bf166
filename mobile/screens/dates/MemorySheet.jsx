/** A rating and a few words about a date. */
import { useState } from 'react';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { carryOut, planEdit } from '@/hooks/dates/changes';
import { useForm } from '@/hooks/form';
import { useText } from '@/locales';
import { StarChoice } from './Stars';
import { withDate } from './withDate';

export default withDate(function MemorySheet({ date, close }) {
  const { t } = useText();
  const [initial] = useState({ rating: date.rating, memory: date.memory });
  const form = useForm({
    initial,
    async onSubmit(values) {
      const changed = Object.entries(values).filter(([field, value]) => value !== initial[field]);
      if (changed.length > 0) {
        await carryOut(planEdit(date, { details: Object.fromEntries(changed) }));
      }
    },
    onDone: () => close(),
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
    </Sheet>
  );
});
