// The rows of "Get there by age", and a lead line that is true of them.
import { leverOf } from '@/engine/levers';
import { LIMITS } from '@/engine/limits';
import { solveForAge } from '@/engine/solvers';

// A row's words are `short` while the plan misses the age. Once it makes it, they are `spare` for a
// lever that can ease off, and `tight` for one that cannot.
const leverWords = (format) => ({
  extraMonthly: {
    short: 'Save extra each month',
    spare: 'Extra saving could fall to',
    tight: 'Extra saving needed',
    isEasier: (solved, saved) => solved < saved,
    write: format.money,
    never: 'not enough time',
    change: 'saving more',
  },
  spending: {
    short: 'Cut yearly spending to',
    spare: 'Yearly spending could rise to',
    tight: 'Most you can spend a year',
    isEasier: (solved, saved) => solved > saved,
    write: format.money,
    never: 'no cut is enough',
    change: 'spending less',
  },
  returnPct: {
    short: 'Earn a yearly return of',
    spare: 'Return could fall to',
    tight: 'Return needed',
    isEasier: (solved, saved) => solved < saved,
    write: format.percent,
    never: `even ${format.percent(LIMITS.nominalReturnPct.max)} falls short`,
    change: 'a higher return',
  },
});

// Any return keeps a target that is met already, so there is none to try.
const NO_GROWTH_ROW = {
  dial: { mode: 'returnPct', value: null },
  text: 'Growth needed',
  value: 'none',
};

function shortfallLead(changes) {
  if (changes.length === 0) return 'No one change is enough by then. Try a later age';
  if (changes.length === 1) return `Only ${changes[0]} is enough by itself`;
  if (changes.length === 2) return `Either ${changes.join(' or ')} is enough`;
  return 'Any one of these is enough';
}

/** @returns {{ lead: string, rows: { dial: object, text: string, value: string }[] }} */
export function goalWords(plan, projection, age, format) {
  const { fiMonthIndex, fiAge, ageMonths } = projection;
  const isReached = fiMonthIndex === 0;
  const isOnTime = fiAge !== null && fiAge <= age;
  const hasTime = isReached || (isOnTime && fiAge < age);
  // A plan that is there is solved for now, so that trying a row keeps it there.
  const solved = solveForAge(plan, isReached ? ageMonths / 12 : age);
  const extraSaving = leverOf(plan, 'extraMonthly');
  const levers = Object.entries(leverWords(format));
  const possible = levers.filter(([mode]) => solved[mode] !== null);
  const hasRoom = ([mode, { isEasier }]) =>
    hasTime && solved[mode] !== null && isEasier(solved[mode], leverOf(plan, mode));

  const rows = levers.map((lever) => {
    const [mode, { short, spare, tight, write, never }] = lever;
    const dial = { mode, value: solved[mode] };
    if (isReached && mode === 'returnPct') return NO_GROWTH_ROW;
    if (dial.value === null) return { dial, text: short, value: never, tone: 'muted' };
    if (!isOnTime) return { dial, text: short, value: write(dial.value) };
    return { dial, text: hasRoom(lever) ? spare : tight, value: write(dial.value) };
  });

  function leadOf() {
    if (isReached) return 'You are there already';
    if (!isOnTime) return shortfallLead(possible.map(([, { change }]) => change));
    return levers.some(hasRoom)
      ? 'You have room to spare. Any one of these still gets you there'
      : 'Your plan gets you there just in time';
  }

  const replaced =
    extraSaving > 0 && !isOnTime && solved.extraMonthly !== null
      ? `. The saving would replace your extra ${format.money(extraSaving)}`
      : '';
  return { lead: leadOf() + replaced, rows };
}
