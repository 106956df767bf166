/** The fast hash under which tokens, ids and addresses are stored. */
import { hash } from 'node:crypto';

/** The hash of something too random to guess, for which a fast hash is enough. */
export const digest = (text) => hash('sha256', text, 'base64url');
