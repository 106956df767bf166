/** The wording of each Problem code. It stands under its field, so it does not name the field. */
import { errors as auth } from './auth';
import { errors as dates } from './dates';
import { errors as health } from './health';
import { errors as lock } from './lock';
import { errors as photos } from './photos';
import { errors as transfer } from './transfer';
import { errors as wallet } from './wallet';

export default {
  ...auth,
  ...dates,
  ...health,
  ...lock,
  ...photos,
  ...transfer,
  ...wallet,

  required: 'This is required.',
  too_long: 'Use {{max}} characters or fewer.',
  too_short: 'Use at least {{min}} characters.',
  too_many: 'There can be {{max}} at most.',
  bad_text: 'This has a character that cannot be saved.',
  bad_value: 'This value cannot be used.',
  bad_day: 'Choose a day between 1900 and 2999.',
  bad_time: 'Choose a time.',
  bad_zone: 'Choose a time zone from the list.',
  not_a_number: 'Enter a number.',
  number_range: 'Enter a whole number from {{min}} to {{max}}.',
  ends_before_start: 'The end cannot be before the start.',

  unauthorized: 'Your session has ended. Sign in again.',
  too_many_requests: 'The server is busy. Wait a moment and try again.',
  not_linked: 'Link with your partner first.',
  forbidden: 'Only its owner can change this.',
  not_found: 'This record no longer exists.',
  unknown_reference: 'What was chosen here no longer exists. Choose again.',
  too_large: 'This is too large for the server.',
  disk_full: 'The server’s disk is full. Tell whoever runs it.',
  database_unavailable: 'The server cannot reach its database just now.',
  server_error: 'Something went wrong on the server. Please try again.',

  couple_changed: 'It belongs to a couple that you are no longer in.',

  storage_full: 'This device is out of storage. Free some space and try again.',
  unreachable: "Can't connect\nCheck your connection and try again.",
  timeout: 'The server took too long to answer. Please try again.',
  storage_limit: 'Your records have reached the server’s limit of {{megabytes}} MB.',
  queue_full: 'Too much is waiting to be sent. Connect to the server, then try again.',
  server_too_old: 'The server is older than this app. They will be sent once it is updated.',
  sync_fault: 'The app ran into a fault while syncing. Reopen it, or update it.',
  unknown: 'Something went wrong. Please try again.',
};
