/** Renders a screen as the app would, over the real store filled with records and with no network. */
import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { closeAllSheets, openSheet } from '@/hooks/sheets';
import { clearToasts } from '@/hooks/toasts';
import { setLanguage } from '@/locales';
import { Frame } from '@/screens/shell/Frame';
import { LAZY_SHEETS } from '@/screens/shell/views';
import { signInOffline, startSignedOut } from '@/store/testing/signInOffline';

export const COUPLE_ID = 'c0000000-0000-4000-8000-000000000000';

const member = (letter, displayName, isTracker) => ({
  id: `${letter}0000000-0000-4000-8000-000000000000`,
  email: `${displayName.toLowerCase()}@example.com`,
  displayName,
  isTracker,
  coupleId: COUPLE_ID,
  timezone: 'Asia/Tokyo',
});

/** The tracker. */
export const AKI = member('a', 'Aki', true);
export const BEN = member('b', 'Ben', false);

const couple = { id: COUPLE_ID, memberIds: [AKI.id, BEN.id], status: 'active', currency: 'JPY' };

export const AS_AKI = { user: AKI, partner: BEN, couple };
export const AS_BEN = { user: BEN, partner: AKI, couple };

/**
 * Sheets and toasts work as in the app.
 * @param options `{me, records, prediction, language}`; `me: null` is signed out
 */
export async function renderScreen(screen, { me = AS_AKI, language = 'en', ...held } = {}) {
  await (me ? signInOffline({ me, ...held }) : startSignedOut());
  closeAllSheets();
  clearToasts();
  setLanguage(language);
  return render(
    <Frame>
      <NavigationContainer>{screen}</NavigationContainer>
    </Frame>,
  );
}

/** Renders one sheet from the registry, with the same options. */
export async function renderSheet(name, props, options) {
  await LAZY_SHEETS[name].preload();
  const view = await renderScreen(null, options);
  await act(async () => {
    openSheet(name, props);
  });
  return view;
}
