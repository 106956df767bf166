/** The account's password, recovery code and sessions. Each call throws a Problem if it fails. */
import { callServer, withRetryKey } from '@/hooks/account';
import { holdRecoveryCode } from '@/hooks/recoveryCode';

/** Takes `{password, newPassword}`, and signs out every other device. */
export const changePassword = (data) =>
  withRetryKey((headers) => callServer({ method: 'POST', url: '/auth/password', data, headers }));

/** Resolves if this is the account's password, and changes nothing. */
export const checkPassword = (password) =>
  callServer({ method: 'POST', url: '/auth/password/check', data: { password } });

/** Takes `{password}`, voids the recovery code, and holds a new one for the user to save. */
export async function replaceRecoveryCode(data) {
  const { recoveryCode } = await callServer({ method: 'POST', url: '/auth/recovery-code', data });
  holdRecoveryCode(recoveryCode);
}

/** Ends every session but this one. */
export const signOutOtherDevices = () => callServer({ method: 'POST', url: '/auth/logout-others' });
