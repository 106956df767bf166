/** The page around the app. */

/** Tells the browser the language and the colour of the focus ring. */
export function applyWindowTheme({ colors }, language) {
  const page = document.documentElement;
  page.lang = language;
  page.style.setProperty('--focus', colors.accent);
}

/** A page has no splash screen to take away. */
export function hideSplashScreen() {}
