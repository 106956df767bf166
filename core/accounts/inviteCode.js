/** Invite codes, and how to read one that a person typed. */

export const INVITE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const INVITE_LENGTH = 6;

/** The code that was meant, whatever its case, spaces, width, or 0 for O and 1 for I. */
export const readInviteCode = (typed) =>
  typed.normalize('NFKC').toUpperCase().replace(/\s/g, '').replace(/0/g, 'O').replace(/1/g, 'I');
