/** The English wording: one file for each feature, whose name starts its keys. */
export { default as auth } from './auth';
export { default as common } from './common';
export { default as cycles } from './cycles';
export { default as dates } from './dates';
export { default as errors } from './errors';
export { default as health } from './health';
export { default as home } from './home';
export { default as link } from './link';
export { default as lock } from './lock';
export { default as phone } from './phone';
export { default as photos } from './photos';
export { default as reminders } from './reminders';
export { default as settings } from './settings';
export { default as sync } from './sync';
export { default as transfer } from './transfer';
export { default as wallet } from './wallet';
