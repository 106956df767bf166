/**
 * Draws the open sheets. They are views in the app's own tree, not native modals, so any number
 * stack in order on iOS, and toasts stay above them.
 */
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SheetFrame } from '@/components/SheetFrame';
import { useBackAction } from '@/components/backAction';
import { useLeaveGuard } from '@/components/leaveGuard';
import { closeSheet, confirm, removeSheet, topOf, useSheetStore } from '@/hooks/sheets';
import { t } from '@/locales';
import { AfterUnlock } from '../lock/AfterUnlock';
import { SHEET_VIEWS } from './views';

const confirmDiscard = () =>
  confirm({
    title: t('common.discardTitle'),
    text: t('common.discardText'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  });

function OpenSheet({ sheet, onTop, toastRoom }) {
  const { key, name, props, unsaved, leaving } = sheet;
  const Content = SHEET_VIEWS[name];
  const dirty = useRef(false);
  // Room made for a toast stays, so that the sheet does not jump under a finger when it goes.
  const [roomAbove, setRoomAbove] = useState(toastRoom);
  if (toastRoom > roomAbove && !leaving) setRoomAbove(toastRoom);

  const setDirty = (isDirty) => {
    dirty.current = isDirty;
  };
  const close = (result) => closeSheet(key, result);
  async function requestClose() {
    Keyboard.dismiss();
    if ((dirty.current || unsaved) && !(await confirmDiscard())) return;
    close();
  }

  useBackAction(onTop ? requestClose : null);
  useLeaveGuard(() => !leaving && (dirty.current || unsaved));

  return (
    <SheetFrame
      onTop={onTop}
      leaving={leaving}
      roomAbove={roomAbove}
      setDirty={setDirty}
      close={close}
      requestClose={requestClose}
      onGone={() => removeSheet(key)}
    >
      <ErrorBoundary>
        <Content {...props} close={close} />
      </ErrorBoundary>
    </SheetFrame>
  );
}

/** `toastRoom` is the height that toasts take at the top of the screen. */
export function SheetStack({ toastRoom }) {
  const sheets = useSheetStore((state) => state.sheets);
  const top = topOf(sheets);
  return (
    <View style={styles.stack}>
      {sheets.map((sheet) => (
        <AfterUnlock key={sheet.key}>
          <OpenSheet sheet={sheet} onTop={sheet === top} toastRoom={toastRoom} />
        </AfterUnlock>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1, pointerEvents: 'box-none' } });
