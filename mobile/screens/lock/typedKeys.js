/** On a phone, the keypad's own keys are the only ones. */

export const useTypedKeys = () => {};
