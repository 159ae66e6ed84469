// What a restore says: its question, and why a file was refused.
import { sumAccounts } from '@/engine/model';
import { APP_NAME } from '@/shared/constants/wording';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { longDay } from '@/shared/utils/timeFormat';
import { MAX_BACKUP_MB } from '@/store/document/backup';
import { isSetUp } from '@/store/plan';

const RIGHT_FILE = 'Look for one with “fire-calculator-backup” in its name.';
const ANOTHER_COPY = 'Try another copy, or an earlier backup.';

const REFUSALS = {
  foreign: ["That file isn't a backup", RIGHT_FILE],
  notText: [
    "That file isn't text that the app can read",
    'If it is a backup that you edited, save it again as UTF-8.',
  ],
  oversized: ['That file is too large', `A backup is ${MAX_BACKUP_MB} MB at most. ${RIGHT_FILE}`],
  empty: ['That file is empty', ANOTHER_COPY],
  cutShort: ['That file is cut short or damaged', ANOTHER_COPY],
  noPlan: ['That backup has no plan in it', ANOTHER_COPY],
  newer: ['That backup needs a newer app', `Update ${APP_NAME}, then try again.`],
};

/** `accounts.0.balance` is “balance” in entry 1 of “accounts”. */
const placeWords = (path) =>
  path
    .split('.')
    .reverse()
    .map((step) => (/^\d+$/.test(step) ? `entry ${Number(step) + 1} of` : `“${step}” in`))
    .join(' ')
    .replace(/ in$/, '');

/** A title and a line of text, for whatever `readBackup` throws. */
export function refusalWords(error) {
  if (error?.kind === 'unreadable')
    return [
      'That backup is damaged',
      `Something is wrong with ${placeWords(error.path)}. Try another copy.`,
    ];
  return (
    REFUSALS[error?.kind] ?? [
      "Couldn't open that file",
      'If it is kept online, download it to this device and try again.',
    ]
  );
}

/** "4 accounts with $100,000 in all", in the plan's own symbol. */
function holdings({ profile, accounts = [] }, region) {
  if (accounts.length === 0) return 'no accounts';
  const { money } = createNumberFormat({ ...region, symbol: profile.currency });
  const total = money(sumAccounts(accounts).total);
  return accounts.length === 1
    ? `1 account with ${total}`
    : `${accounts.length} accounts with ${total} in all`;
}

/** What a restore would replace, or null if nothing. */
function lossOf({ status, plan, region }) {
  if (status !== 'ready') return "the data on this device that couldn't be read";
  return isSetUp(plan) ? `your whole plan here, which has ${holdings(plan, region)}` : null;
}

export function restoreQuestion({ savedOn, document }, state) {
  const loss = lossOf(state);
  return {
    tone: loss ? 'bad' : 'accent',
    title: 'Restore this backup?',
    text: [
      `It was saved on ${longDay(savedOn)}, and has ${holdings(document, state.region)}.`,
      loss
        ? `It will replace ${loss}. This cannot be undone.`
        : 'There is no plan on this device yet, so nothing is replaced.',
    ].join('\n\n'),
    confirmLabel: 'Restore',
  };
}
