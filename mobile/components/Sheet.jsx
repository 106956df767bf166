/** What a sheet shows: a title, content that scrolls, and a footer that stays above the keyboard. */
import { createContext, use, useEffect } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { Button, IconButton } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';
import { RevealContext, useRevealTyping, useRevealer } from './reveal';
import { makeStyles } from './theme';

const nothing = () => {};

// The number pad of iOS has no key that puts it away.
const KEYBOARD_DISMISS = Platform.OS === 'ios' ? 'on-drag' : 'none';

/** Given by the frame that slides a sheet in. */
export const SheetContext = createContext({
  close: nothing,
  requestClose: nothing,
  setDirty: nothing,
  DragHandle: View,
});

/** `{close(result), requestClose()}` of the sheet around. Only the second asks about typed text. */
export const useSheet = () => use(SheetContext);

/**
 * @param form from useForm or useRecordForm: adds Save and the form's error, and guards typed text
 * @param dirty guards typed text in a sheet that has no `form`
 * @param footer buttons, under Save if there is one
 * @param action an IconButton at the left of the title
 * @param full as tall as the screen allows, for content that changes height
 * @param scroll false if the content is a FlatList
 */
export function Sheet({
  title,
  form,
  saveLabel,
  saveVariant,
  dirty = form?.dirty,
  footer,
  action,
  full = false,
  scroll = true,
  children,
}) {
  const styles = useStyles();
  const { t } = useText();
  const { titleId, requestClose, setDirty, DragHandle } = useSheet();
  const [scroller, reveal] = useRevealer();
  useRevealTyping(reveal);
  useEffect(() => setDirty(dirty), [setDirty, dirty]);
  return (
    <View style={[styles.sheet, (full || !scroll) && styles.full]}>
      <DragHandle>
        <View style={styles.grip} />
        <View style={styles.header}>
          <View style={styles.action}>{action}</View>
          <Text
            id={titleId}
            variant="subtitle"
            tone="primary"
            center
            role="heading"
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton label={t('common.close')} icon="close" tone="muted" onPress={requestClose} />
        </View>
      </DragHandle>
      {scroll ? (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={KEYBOARD_DISMISS}
          contentContainerStyle={styles.content}
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </ScrollView>
      ) : (
        children
      )}
      {Boolean(form || footer) && (
        <View style={styles.footer}>
          {Boolean(form?.error) && <Notice tone="error" text={form.error} />}
          {form && (
            <Button
              label={saveLabel ?? t('common.save')}
              variant={saveVariant}
              busy={form.busy}
              onPress={form.submit}
            />
          )}
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: { flexShrink: 1 },
  // Taller than any screen, and shrunk to fit.
  full: { height: 4000 },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: 2,
    backgroundColor: colors.divider,
  },
  header: { padding: SPACE.sm, paddingTop: SPACE.xs, flexDirection: 'row', alignItems: 'center' },
  action: { minWidth: SIZE.target },
  title: { flex: 1, minWidth: 0 },
  content: {
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
    gap: SPACE.lg,
  },
  footer: {
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
