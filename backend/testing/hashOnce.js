/**
 * Import this before the server. The password that test accounts share is then hashed once, at the
 * real cost. Any other password, and every check of a password, is worked out each time.
 */
import { createRequire } from 'node:module';
import { PASSWORD } from './client.js';

const argon2 = createRequire(import.meta.url)('@node-rs/argon2');
const { hash } = argon2;
let shared;

argon2.hash = (password, ...options) =>
  password === PASSWORD ? (shared ??= hash(password, ...options)) : hash(password, ...options);
