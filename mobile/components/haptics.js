/** Light touch feedback on iOS. It is a nicety, so a device that has none is no error. */
import * as Haptics from 'expo-haptics';

const ignore = () => {};

/** For choosing among options. */
export const feelChoice = () => Haptics.selectionAsync().catch(ignore);

/** For the outcome of a save. */
export const feelOutcome = (succeeded) =>
  Haptics.notificationAsync(
    succeeded ? Haptics.NotificationFeedbackType.Success : Haptics.NotificationFeedbackType.Error,
  ).catch(ignore);
