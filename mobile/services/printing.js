/** Hands a page to the phone's print dialog, which can also save it as a PDF. */
import { printAsync } from 'expo-print';

// iOS reports a closed dialog as this error.
const DIALOG_CLOSED = 'ERR_PRINT_INCOMPLETE';

/** Only a browser keeps a printed page. */
export function discardPrintedPage() {}

/** Prints `body`, which is HTML whose text is already escaped, styled by `css`. */
export async function printPage({ language, css, body }) {
  const head = `<meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>${css}</style>`;
  try {
    await printAsync({
      html: `<!DOCTYPE html><html lang="${language}"><head>${head}</head><body>${body}</body></html>`,
    });
  } catch (error) {
    if (error.code !== DIALOG_CLOSED) throw error;
  }
}
