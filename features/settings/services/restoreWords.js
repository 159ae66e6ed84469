// What a restore says: its question, and why a file was refused.
import { sumAccounts } from '@/engine';
import { APP_NAME, listed } from '@/shared/constants/wording';
import { resultPhrase } from '@/shared/utils/resultWords';
import { capitalised, countOf, longDay } from '@/shared/utils/timeFormat';
import { MAX_BACKUP_MB, MAX_DEPTH } from '@/store/document/backup';
import { MAX_STORED_MB } from '@/store/document/persistence';
import { selectFormat } from '@/store/format';
import { isSetUp, savedFrom } from '@/store/plan';
import { projectionOf } from '@/store/preview';
import { lossWords } from './lossWords';

const RIGHT_FILE = 'Look for one with “fire-calculator-backup” in its name.';
const ANOTHER_COPY = 'Try another copy, or an earlier backup.';

const REFUSALS = {
  foreign: ["That file isn't a backup", RIGHT_FILE],
  notUtf8: ["That backup isn't text that the app can read", 'Save it again as UTF-8.'],
  impossibleAge: [
    "The birth date in that backup can't be right",
    `Check that this device has the right date. If it has, try another copy.`,
  ],
  tooLargeToStore: [
    'That plan is too large',
    `It holds over ${MAX_STORED_MB} MB, which is more than a phone can store and read back.`,
  ],
  oversized: ['That file is too large', `A backup is ${MAX_BACKUP_MB} MB at most. ${RIGHT_FILE}`],
  tooDeep: [
    'That backup is nested too deeply',
    `It has data over ${MAX_DEPTH} levels deep. ${ANOTHER_COPY}`,
  ],
  empty: ['That file is empty', ANOTHER_COPY],
  cutShort: ['That file is cut short or damaged', ANOTHER_COPY],
  noPlan: ['That backup has no plan in it', ANOTHER_COPY],
  newer: ['That backup needs a newer app', `Update ${APP_NAME}, then try again.`],
};

/** Quotes the file's own field names: `accounts.0.balance` is “balance” in entry 1 of “accounts”. */
const placeWords = (path) =>
  path
    .split('.')
    .map((step) => (/^\d+$/.test(step) ? [`entry ${Number(step) + 1}`, 'of'] : [`“${step}”`, 'in']))
    .reverse()
    .flat()
    .slice(0, -1)
    .join(' ');

/** A title and a line of text, for whatever `readBackup` throws. */
export function refusalWords(error) {
  if (error?.limit)
    return [
      'That backup holds too much',
      `The limit for ${placeWords(error.path)} is ${error.limit} entries. ${ANOTHER_COPY}`,
    ];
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
function accountWords({ accounts }, { money }) {
  if (accounts.length === 0) return 'no accounts';
  const total = money(sumAccounts(accounts).total);
  return accounts.length === 1
    ? `1 account with ${total}`
    : `${accounts.length} accounts with ${total} in all`;
}

/** All that a plan holds, and its date, so that whatever a file lacks is plain to see. */
function contentsOf(state) {
  const { plan, history, plans, today } = state;
  const holdings = listed([
    accountWords(plan, selectFormat(state)),
    plan.events.length > 0 ? countOf(plan.events.length, 'event') : 'no events',
    history.length > 0 ? `${countOf(history.length, 'month')} of history` : 'no history',
    ...(plans.length > 0 ? [countOf(plans.length, 'kept plan')] : []),
  ]);
  return `${holdings}. ${capitalised(resultPhrase(projectionOf(plan, today)))}.`;
}

/** What a restore would replace, or null if nothing. */
function lossOf(state) {
  if (state.status !== 'ready') return "the data on this device that couldn't be read.";
  if (!isSetUp(state.plan)) return null;
  return `your whole plan here, which has ${contentsOf(state)}`;
}

/** `state` is the store's, with its `region` and `today`. */
export function restoreQuestion({ savedOn, document, losses }, state) {
  const backedUp = { ...state, ...savedFrom(document, state.today) };
  const loss = lossOf(state);
  const damage = losses.length > 0 && lossWords(losses);
  return {
    tone: loss || damage ? 'bad' : 'accent',
    title: damage ? 'Restore without the damaged part?' : 'Restore this backup?',
    text: [
      damage && `Part of this backup is damaged or missing: ${damage}.`,
      `${damage ? 'The rest' : 'It'} was saved on ${longDay(savedOn)}, and has ${contentsOf(backedUp)}`,
      loss
        ? `It will replace ${loss} This cannot be undone.`
        : 'There is no plan on this device yet, so nothing is replaced.',
    ]
      .filter(Boolean)
      .join('\n\n'),
    confirmLabel: 'Restore',
  };
}
