/** A browser cannot schedule a notice for later without a push vendor, so the app shows them itself. */

export const systemPush = null;
export const askForExactAlarms = async () => {};
export const dismissDelivered = async () => {};
export const onNoticeTap = () => () => {};
