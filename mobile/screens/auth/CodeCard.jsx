/** A code to be read out or copied. */
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SPACE } from '@/constants/layout';
import { FONTS } from '@/constants/type';

export function CodeCard({ label, code, long, testID, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text variant="label" tone="muted" center>
        {label}
      </Text>
      <Text
        testID={testID}
        variant={long ? 'subtitle' : 'figure'}
        center
        selectable
        style={long ? styles.long : styles.short}
      >
        {code}
      </Text>
      {children}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    paddingVertical: SPACE.lg + 4,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.buttonOutline,
  },
  long: { ...FONTS.bold, letterSpacing: 1 },
  short: { letterSpacing: 6 },
}));
