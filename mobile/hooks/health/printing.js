/** Printing, for screens. */
export { printPage } from '@/services/printing';
