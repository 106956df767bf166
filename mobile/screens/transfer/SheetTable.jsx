/** A sheet's first rows as they were read, with each column's meaning above it. */
import { SHEET_ROLES } from '@couple-wallet/core/transfer/sheetRoles';
import { PixelRatio, View } from 'react-native';
import { Select } from '@/components/Select';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SPACE } from '@/constants/layout';
import { useText } from '@/locales';

const COLUMN_WIDTH = 160 * PixelRatio.getFontScale();
// Keeps an empty cell's line.
const BLANK = '\xa0';

/** A column's name, or its number if it has none. */
export const columnName = (sheet, index, t) =>
  sheet.columns[index].name || t('transfer.sheet.column', { number: index + 1 });

/** `sort` is a key of SHEET_ROLES. `onChange` gets every column's role. */
export function SheetTable({ sort, sheet, roles, onChange }) {
  const styles = useStyles();
  const { t } = useText();
  const { offered, repeatable } = SHEET_ROLES[sort];
  const optionsFor = (role) =>
    [...new Set([null, ...offered, role])].map((value) => ({
      value,
      label: t(`transfer.roles.${value ?? 'none'}`),
    }));

  function giveRole(index, role) {
    const isTaken = (other) => other === role && !repeatable.includes(role);
    onChange(roles.map((other, at) => (at === index ? role : isTaken(other) ? null : other)));
  }

  // The columns wrap, so that on a phone none of them lies out of sight.
  return (
    <View role="group" aria-label={t('transfer.sheet.firstRows')} style={styles.table}>
      {roles.map((role, index) => (
        <View key={index} style={styles.column}>
          <Select
            label={columnName(sheet, index, t)}
            options={optionsFor(role)}
            value={role}
            onChange={(chosen) => giveRole(index, chosen)}
          />
          <View style={styles.cells}>
            {sheet.rows.map((cells, row) => (
              <Text key={row} variant="small" tone={role ? 'text' : 'muted'} numberOfLines={1}>
                {cells[index].trim() || BLANK}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACE.sm,
    rowGap: SPACE.md,
  },
  column: { flexGrow: 1, flexBasis: COLUMN_WIDTH, minWidth: 0, gap: SPACE.xs },
  cells: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
    backgroundColor: colors.card,
  },
}));
