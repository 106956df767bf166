/** In a browser the PIN is the only way in. */

export const hasBiometrics = async () => false;
export const passesBiometrics = async () => false;
