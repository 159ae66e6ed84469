// Names the damaged parts that `salvage` would leave out. Nothing in a damaged item can be trusted.
import { isDay, nameProblem } from '@/engine';
import { listed, MILESTONE_NAMES, quotedName } from '@/shared/constants/wording';
import { longMonth } from '@/shared/utils/timeFormat';

const MOST_NAMED = 2;

const nameOf = ({ name }) => typeof name === 'string' && !nameProblem(name) && quotedName(name);

/** For each key: the words for the `whole` of it, for `one` item or `several`, and for one by name. */
const PARTS = {
  accounts: {
    whole: 'your list of accounts',
    one: 'one account',
    several: 'accounts',
    named: (item) => nameOf(item) && `the account ${nameOf(item)}`,
  },
  events: {
    whole: 'your list of events',
    one: 'one event',
    several: 'events',
    named: (item) => nameOf(item) && `the event ${nameOf(item)}`,
  },
  history: {
    whole: 'your history',
    one: 'one month of your history',
    several: 'months of your history',
    named: ({ day }) => isDay(day) && `${longMonth(day)} in your history`,
  },
  plans: {
    whole: 'your kept plans',
    one: 'one kept plan',
    several: 'kept plans',
    named: (item) => nameOf(item) && `the kept plan ${nameOf(item)}`,
  },
  milestones: {
    whole: 'your milestone records',
    one: 'one milestone record',
    several: 'milestone records',
    named: ({ kind }) =>
      Object.keys(MILESTONE_NAMES).includes(kind) && `your ${MILESTONE_NAMES[kind]} record`,
  },
  assumptions: {
    whole: 'your assumptions, which would go back to the defaults',
    one: 'one assumption, which would go back to its default',
    several: 'assumptions, which would go back to their defaults',
    named: () => null,
  },
  pending: { whole: 'the last change that you saved' },
};

export function lossWords(losses) {
  const names = Object.entries(PARTS).flatMap(([key, { whole, one, several, named }]) => {
    const own = losses.filter((loss) => loss.key === key);
    if (own.some((loss) => !loss.items)) return whole;
    const items = [].concat(...own.map((loss) => loss.items));
    const found = items.slice(0, MOST_NAMED).map((item) => named(item ?? {}));
    if (items.length <= MOST_NAMED && found.every(Boolean)) return found;
    return items.length === 1 ? one : `${items.length} ${several}`;
  });
  return listed(names);
}
