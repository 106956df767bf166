/** How a spreadsheet was read, with a control for everything that was guessed or answered. */
import { SHEET_ROLES } from '@couple-wallet/core/transfer/sheetRoles';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Select } from '@/components/Select';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useText } from '@/locales';
import { AnswerField } from './AnswerField';
import { SheetTable, columnName } from './SheetTable';

const ANSWERS = ['year', 'order', 'thousands'];
// What was said of the columns no longer holds once another table is read.
const NEW_TABLE = { columns: null, words: null };

function Words({ sort, flow }) {
  const { t } = useText();
  const { sheet } = flow;
  const chosen = (flow.wanted ?? flow.choices).words ?? [];
  return sheet.words.map(({ column, word, meaning }) => {
    const isThis = ([index, other]) => index === column && other === word;
    const options = SHEET_ROLES[sort].meanings[sheet.columns[column].role].map((value) => ({
      value,
      label: t(`transfer.meanings.${value}`),
    }));
    const mean = (value) =>
      flow.revise({ words: [...chosen.filter((one) => !isThis(one)), [column, word, value]] });
    return (
      <Select
        key={`${column} ${word}`}
        label={t('transfer.sheet.word', { word, column: columnName(sheet, column, t) })}
        options={options}
        value={chosen.find(isThis)?.[2] ?? meaning}
        onChange={(value) => value && mean(value)}
      />
    );
  });
}

function TableChoice({ flow }) {
  const { t } = useText();
  const { tabs, tab, head, headerRow } = flow.sheet;
  const [showsHeader, setShowsHeader] = useState(headerRow !== 1);
  const rows = head
    .map((text, at) => ({ value: at + 1, label: text && `${at + 1}: ${text}` }))
    .filter(({ label }) => label);
  return (
    <>
      {tabs.length > 1 && (
        <Select
          label={t('transfer.sheet.tab')}
          options={tabs.map((label, value) => ({ value, label }))}
          value={flow.wanted?.tab ?? tab}
          onChange={(chosen) => flow.revise({ ...NEW_TABLE, header: null, tab: chosen })}
        />
      )}
      {showsHeader ? (
        <Select
          label={t('transfer.sheet.header')}
          hint={headerRow > 1 ? t('transfer.sheet.aboveHeader') : undefined}
          options={[{ value: 0, label: t('transfer.sheet.noHeader') }, ...rows]}
          value={flow.wanted?.header ?? headerRow}
          onChange={(header) => flow.revise({ ...NEW_TABLE, header })}
        />
      ) : (
        <Button
          variant="text"
          small
          label={t('transfer.sheet.changeHeader')}
          onPress={() => setShowsHeader(true)}
        />
      )}
    </>
  );
}

/** `sort` is a key of SHEET_ROLES. A format that was recognised starts `folded`. */
export function SheetReading({ sort, flow, folded = false }) {
  const { t } = useText();
  const [opened, setOpened] = useState(false);
  const { sheet, wanted, choices, recalled } = flow;
  if (!sheet) return null;
  if (folded && !opened && sheet.words.every(({ meaning }) => meaning)) {
    const label = t('transfer.sheet.show');
    return <Button variant="text" small label={label} onPress={() => setOpened(true)} />;
  }
  const asRecalled = Object.keys(recalled?.choices ?? {}).length > 0;
  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {t('transfer.sheet.title')}
        </Text>
        <Text variant="small" tone="muted">
          {t(asRecalled ? 'transfer.sheet.recalledHint' : 'transfer.sheet.hint')}
        </Text>
      </Stack>
      <SheetTable
        sort={sort}
        sheet={sheet}
        roles={sheet.columns.map(({ role }, at) =>
          wanted?.columns ? (wanted.columns[at] ?? null) : role,
        )}
        onChange={(columns) => flow.revise({ columns })}
      />
      <Words sort={sort} flow={flow} />
      {ANSWERS.filter((name) => name in choices).map((name) => (
        <AnswerField key={name} name={name} flow={flow} />
      ))}
      <TableChoice flow={flow} />
    </Stack>
  );
}
