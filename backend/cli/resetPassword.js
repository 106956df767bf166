/** The `reset-password` command. */
import { email } from '@couple-wallet/core/accounts/schemas';
import { checkInput } from '@couple-wallet/core/fields';
import { Problem } from '@couple-wallet/core/problem';
import { issueResetCode } from '../app/auth/writes.js';
import { using } from '../backups/snapshot.js';
import { openConfigured, requireData } from './databases.js';

/** Prints a code with which the user chooses a new password, so the operator never learns it. */
export async function resetPassword(settings, typed) {
  const { value: address } = checkInput(email, typed);
  if (!address) throw new Problem('usage', `"${typed}" is not an e-mail address.`);
  requireData(settings);
  const code = await using(openConfigured(settings), (database) =>
    issueResetCode({ database, now: Date.now }, address),
  );
  if (!code) throw new Problem('not_found', `There is no account for ${address}.`);
  console.log(`Reset code for ${address}: ${code}`);
  console.log('It works once, within 24 hours, under "Forgot password?" on the sign-in screen.');
}
