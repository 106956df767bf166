/** Making and hashing passwords, tokens and codes. None is ever stored as it is. */
import { randomBytes, randomInt } from 'node:crypto';
import { INVITE_ALPHABET, readInviteCode } from '@couple-wallet/core/accounts/inviteCode';
import { hash, hashRaw, verify } from '@node-rs/argon2';
import { digest } from '../digest.js';

export const randomToken = () => randomBytes(32).toString('base64url');

/** Random characters that are hard to misread. */
export const randomCode = (length) =>
  Array.from({ length }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');

/** A code for a person to keep or copy, in groups of four. */
export const groupedCode = (groups) =>
  Array.from({ length: groups }, () => randomCode(4)).join('-');

/** The hash of a grouped code, however it was typed. */
export const digestCode = (typed) => digest(readInviteCode(typed).replace(/[\p{Pd}ー−]/gu, ''));

// Two keyboards can give the same visible password in different code points.
const asTyped = (password) => password.normalize('NFKC');

/** An argon2id hash, at the library's default cost of 19 MiB and two passes. */
export const hashPassword = (password) => hash(asTyped(password));

/** 32 bytes made from a secret that holds a password, at the same cost. */
export const deriveKey = (secret, salt) => hashRaw(secret, { salt });

/** Whether the password fits the hash. With no hash it takes as long, and is false. */
export async function passwordFits(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, asTyped(password));
  await hashPassword(password);
  return false;
}
