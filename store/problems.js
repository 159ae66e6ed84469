// What the user is told when storage lets them down: a title and a line of text for each case.
import { StorageError } from './document/persistence';

const NO_ANSWER = "This device's storage isn't answering. If this lasts, reopen the app.";

export const SLOW_SAVE = ['Not saved yet', NO_ANSWER];
export const SLOW_ERASE = ['Not erased yet', NO_ANSWER];
export const SLOW_RESTORE = ['Not restored yet', NO_ANSWER];
export const FAILED_ERASE = [
  "Couldn't erase everything",
  'Some data is still on this device. Please try again.',
];

function causeOf(error) {
  if (error?.kind === 'newer') return 'The data on this device needs a newer app.';
  if (error?.kind === 'tooLargeToStore') return 'Your plan would be too large to store.';
  if (!(error instanceof StorageError))
    return 'Something went wrong in the app. Your saved data has not changed.';
  return error.isFull
    ? 'This device is out of space. Free some, then try again.'
    : "This device's storage refused the change. Please try again.";
}

export const failedSave = (error) => ["Couldn't save", causeOf(error)];
export const failedRestore = (error) => ["Couldn't restore the backup", causeOf(error)];
