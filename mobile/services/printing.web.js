/** Prints a page from a hidden frame, since expo-print on the web prints the app itself. */

let frame;

/**
 * Removes the last printed page. Call it when the sheet that printed closes, and not on `afterprint`,
 * which a phone's browser can fire before it has drawn the page.
 */
export const discardPrintedPage = () => frame?.remove();

/** Prints `body`, which is HTML whose text is already escaped, styled by `css`. */
export async function printPage({ language, css, body }) {
  discardPrintedPage();
  frame = Object.assign(document.createElement('iframe'), { inert: true });
  // It has no size rather than no display, which some browsers would print blank.
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
  document.body.append(frame);
  const page = frame.contentWindow;
  // A constructed sheet is not inline style, so the content policy allows it.
  const sheet = new page.CSSStyleSheet();
  sheet.replaceSync(css);
  page.document.adoptedStyleSheets = [sheet];
  page.document.documentElement.lang = language;
  page.document.body.innerHTML = body;
  await Promise.allSettled([...page.document.images].map((image) => image.decode()));
  page.print();
}
