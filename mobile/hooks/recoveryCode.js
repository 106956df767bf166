/** A new recovery code, until the user says that it is kept. */
export { holdRecoveryCode, useRecoveryCode } from '@/store/recoveryCode';
