/** The things done most often, each one tap from Home. */
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { SPACE } from '@/constants/layout';
import { useToday } from '@/hooks/clock';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

function Action({ label, icon, tint, onPress }) {
  const { colors } = useTheme();
  const ink = tint ? colors.inks[tint] : colors.onPrimary;
  return (
    <Card
      {...{ label, tint, onPress }}
      style={[styles.action, !tint && { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} size={26} color={ink} />
      <Text variant="label" color={ink} center>
        {label}
      </Text>
    </Card>
  );
}

/** Only a user who `tracks` a cycle has a log to write. */
export function QuickActions({ tracks }) {
  const { t } = useText();
  const today = useToday();
  return (
    <View style={styles.row}>
      <Action
        label={t('home.addExpense')}
        icon="add-circle"
        onPress={() => openSheet('entry', { kind: 'expenses' })}
      />
      <Action
        label={t('home.addDeposit')}
        icon="arrow-down-circle"
        tint="green"
        onPress={() => openSheet('entry', { kind: 'deposits' })}
      />
      {tracks && (
        <Action
          label={t('home.logToday')}
          icon="heart-circle"
          tint="pink"
          onPress={() => openSheet('log', { day: today })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: {
    flexGrow: 1,
    // Three fit across the smallest phone, and fewer as the text grows.
    flexBasis: 88 * PixelRatio.getFontScale(),
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    alignItems: 'center',
    gap: SPACE.xs,
  },
});
