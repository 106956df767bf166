/** A sheet's first rows as they were read, with each column's meaning above it. */
import { SHEET_ROLES } from '@couple-wallet/core/transfer/sheetRoles';
import { PixelRatio, ScrollView, View } from 'react-native';
import { Select } from '@/components/Select';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SPACE } from '@/constants/layout';
import { useText } from '@/locales';

const COLUMN_WIDTH = 164 * PixelRatio.getFontScale();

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

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      role="group"
      aria-label={t('transfer.sheet.firstRows')}
      style={styles.frame}
      contentContainerStyle={styles.table}
    >
      <View>
        <View style={[styles.row, styles.header]}>
          {roles.map((role, index) => (
            <Select
              key={index}
              label={columnName(sheet, index, t)}
              options={optionsFor(role)}
              value={role}
              onChange={(chosen) => giveRole(index, chosen)}
              style={styles.column}
            />
          ))}
        </View>
        {sheet.rows.map((cells, row) => (
          <View key={row} style={[styles.row, styles.cells]}>
            {cells.map((cell, index) => (
              <Text
                key={index}
                variant="small"
                tone={roles[index] ? 'text' : 'muted'}
                numberOfLines={1}
                style={styles.column}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flexGrow: 0, borderRadius: RADIUS.card, backgroundColor: colors.card },
  table: { padding: SPACE.md, paddingBottom: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.sm },
  header: { alignItems: 'flex-end', paddingBottom: SPACE.sm },
  cells: { paddingVertical: SPACE.xs + 2, borderTopWidth: 1, borderTopColor: colors.divider },
  column: { width: COLUMN_WIDTH },
}));
