// What the user is told when a save, a restore or Erase has not gone through.
const TITLES = {
  save: { slow: 'Not saved yet', failed: "Couldn't save" },
  restore: { slow: 'Not restored yet', failed: "Couldn't restore the backup" },
  erase: { slow: 'Not erased yet', failed: "Couldn't erase everything" },
};

const CAUSES = {
  slow: "This device's storage isn't answering. If this lasts, reopen the app.",
  full: 'This device is out of space. Free some, then try again.',
  refused: "This device's storage refused the change. Please try again.",
  partial: 'Some data is still on this device. Please try again.',
  newer: 'The data on this device needs a newer app.',
  tooLargeToStore: 'Your plan would be too large to store.',
};
const FAULT = 'Something went wrong in the app. Your saved data has not changed.';

/** A title and a line of text. Any cause that is not listed is a fault in the app. */
export const failureWords = (action, cause) => [
  TITLES[action][cause === 'slow' ? 'slow' : 'failed'],
  CAUSES[cause] ?? FAULT,
];
