/** A tab's page: a title with its actions over content that scrolls. */
import { ScrollView, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/layout';
import { Text } from './Text';
import { RevealContext, useRevealer } from './reveal';
import { makeStyles } from './theme';

/** For a list that scrolls by itself, the padding that a Screen gives, with room for an AddButton. */
export const LIST_PADDING = {
  paddingHorizontal: SPACE.lg,
  paddingBottom: SIZE.addButton + SPACE.xxl,
};

/**
 * @param actions IconButtons beside the title; `leading` goes before it
 * @param floating an AddButton
 * @param scroll false if the content is a FlatList, which then takes LIST_PADDING
 */
export function Screen({ title, leading, actions, floating, scroll = true, scrollRef, children }) {
  const styles = useStyles();
  const [scroller, reveal] = useRevealer(scrollRef);
  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        {leading}
        <Text variant="title" role="heading" aria-level={1} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {scroll ? (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, floating && LIST_PADDING]}
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </ScrollView>
      ) : (
        children
      )}
      {floating}
    </View>
  );
}

/** The heading of a part of a screen or sheet, with an optional action at the right. */
export function SectionHeading({ title, action }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action && <View style={styles.sectionAction}>{action}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: SIZE.target + 2 * SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  title: { flex: 1, minWidth: 0 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl, gap: SPACE.md },
  section: { marginTop: SPACE.sm, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  // The action keeps its 44 points without making the heading taller.
  sectionAction: { marginVertical: -10, maxWidth: '50%' },
}));
