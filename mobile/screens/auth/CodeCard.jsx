/** A code to be read out or copied. */
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SPACE } from '@/constants/layout';

export function CodeCard({ label, code, long, testID, picture, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {picture}
      <Text variant="label" tone="muted" center>
        {label}
      </Text>
      <Text
        testID={testID}
        variant={long ? 'heading' : 'figure'}
        center
        selectable
        style={!long && styles.spaced}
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
  spaced: { letterSpacing: 6 },
}));
