/** Light touch feedback on Android, where the calls that iOS uses would buzz and ignore the user's setting. */
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

// An older system refuses the effects that it lacks.
const feel = (effect) => performAndroidHapticsAsync(effect).catch(() => {});

/** For choosing among options. */
export const feelChoice = () => feel(AndroidHaptics.Clock_Tick);

/** For the outcome of a save. */
export const feelOutcome = (succeeded) =>
  feel(succeeded ? AndroidHaptics.Confirm : AndroidHaptics.Reject);
