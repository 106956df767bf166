/** Invite codes, the links that carry them, and how to read either from what a person entered. */

export const INVITE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const INVITE_LENGTH = 6;

const WEB_LINK = /(https?:\/\/[^\s#?]+?)\/?(?:\?[^\s#]*)?#invite=([a-z\d]{6})/i;
const APP_LINK = /^couplewallet:\/\/invite\/?\?server=([^&\s]+)&code=([a-z\d]{6})$/i;
const CODE_IN_MESSAGE = /:\s*([A-Z2-9]{6})(?![A-Za-z\d])/;

/** The code that was meant, whatever its case, spaces, width, or 0 for O and 1 for I. */
export const readInviteCode = (typed) =>
  typed.normalize('NFKC').toUpperCase().replace(/\s/g, '').replace(/0/g, 'O').replace(/1/g, 'I');

/** The link to send. Browsers keep what follows `#` to themselves, so no log holds the code. */
export const webInviteLink = ({ server, code }) => `${server}/#invite=${code}`;

/** The link that opens an invite in the native app. */
export const appInviteLink = ({ server, code }) =>
  `couplewallet://invite?server=${encodeURIComponent(server)}&code=${code}`;

function decode(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** `{server, code}` of the invite link in some text, or null. The server is not checked. */
export function findInviteLink(text) {
  const [, server, code] = APP_LINK.exec(text) ?? WEB_LINK.exec(text) ?? [];
  return code ? { server: decode(server), code: readInviteCode(code) } : null;
}

/** `{code, server?}` from a code, a link or a whole invite message; null if it holds none. */
export function readInvite(entered) {
  const text = entered.normalize('NFKC').trim();
  const link = findInviteLink(text);
  if (link) return link;
  const code = CODE_IN_MESSAGE.exec(text)?.[1] ?? readInviteCode(text);
  return code.length === INVITE_LENGTH ? { code } : null;
}
