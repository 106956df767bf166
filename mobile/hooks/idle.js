/** Background work in screens. */
export { noteInput, whenIdle } from '@/services/idle';
