/** This folder's sheets, by the name that `openSheet` takes. */
export default {
  dateImport: () => import('./DateImportSheet'),
  healthImport: () => import('./HealthImportSheet'),
  walletImport: () => import('./WalletImportSheet'),
};
