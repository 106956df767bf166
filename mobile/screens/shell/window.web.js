/** The page around the app. */
import './page.css';

/** Tells the browser the language and the colour of the focus ring. */
export function dressWindow({ colors }, language) {
  const page = document.documentElement;
  page.lang = language;
  page.style.setProperty('--focus', colors.accent);
}

/** A page has no splash screen to take away. */
export function revealWindow() {}
