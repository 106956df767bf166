/** A sheet that cannot be read until the user has said something about it. */
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useText } from '@/locales';
import { AnswerField } from './AnswerField';
import { EncodingChoice } from './EncodingChoice';
import { SheetReading } from './SheetReading';

const ANSWER_BY_CODE = { day_order: 'order', day_year: 'year', amount_point: 'thousands' };

function DayOrders({ flow }) {
  const { t, formatDay } = useText();
  const { choices, yearless } = flow.question.params;
  return choices.map(({ order, day }) => (
    <Row
      key={order}
      tint="blue"
      icon="calendar-outline"
      title={day ? formatDay(day, yearless ? 'short' : 'year') : t('transfer.order.noDay')}
      note={t(`transfer.order.${order}`)}
      chevron
      onPress={() => flow.revise({ order })}
    />
  ));
}

function Question({ flow }) {
  const { t, problemText } = useText();
  const { code, params } = flow.question;
  const name = ANSWER_BY_CODE[code];
  if (!name) return <Notice tone="warning" role="alert" text={problemText(flow.question)} />;
  return (
    <Stack gap="sm">
      <Text variant="heading" role="heading">
        {t(`transfer.${name}.question`, { value: params.value })}
      </Text>
      <Text variant="small" tone="muted">
        {t(`transfer.${name}.why`, { row: params.row })}
      </Text>
      {name === 'order' ? <DayOrders flow={flow} /> : <AnswerField name={name} flow={flow} />}
    </Stack>
  );
}

/** `sort` is a key of SHEET_ROLES. */
export function QuestionStep({ title, sort, flow }) {
  const { t, problemText } = useText();
  const footer = (
    <>
      {flow.problem && <Notice tone="error" text={problemText(flow.problem)} />}
      <Button
        variant="secondary"
        label={t('transfer.chooseAnother')}
        busy={Boolean(flow.wanted)}
        onPress={flow.choose}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} full>
      <Question flow={flow} />
      <EncodingChoice flow={flow} />
      <SheetReading sort={sort} flow={flow} />
    </Sheet>
  );
}
