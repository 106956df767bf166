/**
 * Draws the open sheets. They are views in the app's own tree, not native modals, so any number
 * stack in order on iOS, and toasts stay above them.
 */
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SheetFrame } from '@/components/SheetFrame';
import { useBackAction } from '@/components/backAction';
import { useLeaveGuard } from '@/components/leaveGuard';
import { closeSheet, confirm, markShown, removeSheet, topOf, useSheetStore } from '@/hooks/sheets';
import { t } from '@/locales';
import { SHEET_VIEWS } from './views';

const confirmDiscard = () =>
  confirm({
    title: t('common.discardTitle'),
    text: t('common.discardText'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  });

function OpenSheet({ sheet, onTop }) {
  const { key, name, props, unsaved, leaving } = sheet;
  const [title, setTitle] = useState();
  const dirty = useRef(false);

  const describe = useCallback((description) => {
    dirty.current = description.dirty;
    setTitle(description.title);
  }, []);
  const close = useCallback((result) => closeSheet(key, result), [key]);
  const requestClose = useCallback(async () => {
    Keyboard.dismiss();
    if ((dirty.current || unsaved) && !(await confirmDiscard())) return;
    close();
  }, [close, unsaved]);
  const onGone = useCallback(() => removeSheet(key), [key]);

  useBackAction(onTop ? requestClose : null);
  useLeaveGuard(useCallback(() => !leaving && (dirty.current || unsaved), [leaving, unsaved]));
  useEffect(() => markShown(key), [key]);

  const content = useMemo(() => {
    const Content = SHEET_VIEWS[name];
    return <Content {...props} close={close} />;
  }, [name, props, close]);

  return (
    <SheetFrame {...{ title, onTop, leaving, describe, close, requestClose, onGone }}>
      <ErrorBoundary>{content}</ErrorBoundary>
    </SheetFrame>
  );
}

export default function SheetStack() {
  const sheets = useSheetStore((state) => state.sheets);
  const top = topOf(sheets);
  return (
    <GestureHandlerRootView style={styles.stack}>
      {sheets.map((sheet) => (
        <OpenSheet key={sheet.key} sheet={sheet} onTop={sheet === top} />
      ))}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1, pointerEvents: 'box-none' } });
