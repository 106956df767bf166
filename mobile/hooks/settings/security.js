/** The account's password and sessions. Both calls need the server, and throw a Problem. */
import { callServer } from '@/hooks/account';

/** Takes `{password, newPassword}`, and signs out every other device. */
export const changePassword = (data) => callServer({ method: 'POST', url: '/auth/password', data });

/** Ends every session but this one. */
export const signOutOtherDevices = () => callServer({ method: 'POST', url: '/auth/logout-others' });
