export { useAccountEffects as useUnlinkToast } from './accountEffects';
