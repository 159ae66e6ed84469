// The rows of "Get there by an age", and a lead line that is true of them.
import { FINAL_AGE, hasLocksUntil, isDue, isLivable, leverOf, solveForAge } from '@/engine';

export const TRY_HINT = 'Shows it on the dial';

/**
 * Extra saving counts as money that can be drawn at once. Put into an account that is still locked in
 * the month of stopping, it might not give the date that a row promises.
 */
export const whereToSave = (projection, monthIndex) =>
  hasLocksUntil(projection, monthIndex) ? ', outside locked accounts' : '';

// A row has three wordings: `short` if the plan's date is after the chosen age; otherwise `spare` if
// this lever could ease off and still make that age, and `tight` if it could not.
const leverWords = (format, where) => ({
  extraMonthly: {
    short: `Save extra each month${where}`,
    spare: 'Extra saving could fall to',
    tight: 'Extra saving needed',
    isEasier: (solved, saved) => solved < saved,
    write: format.money,
  },
  spending: {
    short: 'Cut retirement spending to',
    spare: 'Retirement spending could rise to',
    tight: 'Most you can spend in retirement',
    isEasier: (solved, saved) => solved > saved,
    write: (amount) => `${format.money(amount)} a year`,
  },
  returnPct: {
    short: 'Earn a yearly return of',
    spare: 'Return could fall to',
    tight: 'Return needed',
    isEasier: (solved, saved) => solved < saved,
    write: format.percent,
  },
});

const ENOUGH = ['This would get you there.', 'Either of these is enough.'];

function shortfallLead(rows, age) {
  if (rows.length > 0) return ENOUGH[rows.length - 1] ?? 'Any one of these is enough.';
  const next = age < FINAL_AGE ? 'Try a later age, or a few' : 'Try a few';
  return `Getting there by ${age} would ask too much of any one change. ${next} smaller changes together.`;
}

/**
 * @returns {{ lead: string, rows: { dial: object, text: string, value: string }[] }} Every row has a
 *   setting to try: one that differs from the saved one, and that a person could live with.
 */
export function goalWords(plan, projection, age, format) {
  const { fiMonthIndex, fiAge, ageMonths } = projection;
  const isReached = fiMonthIndex === 0;
  const isOnTime = fiAge !== null && fiAge <= age;
  const hasTime = isReached || (isOnTime && fiAge < age);
  // A plan that has reached its target is solved for today's age, so that no row would undo that.
  const solved = solveForAge(plan, isReached ? 0 : age);
  const words = leverWords(format, whereToSave(projection, age * 12 - ageMonths));

  const dials = Object.keys(words)
    .map((mode) => ({ mode, value: solved[mode] }))
    .filter(({ mode, value }) => value !== null && value !== leverOf(plan, mode))
    // Any return keeps a target that is met already.
    .filter((dial) => !(isReached && dial.mode === 'returnPct') && isLivable(plan, dial));
  const hasRoom = ({ mode, value }) => hasTime && words[mode].isEasier(value, leverOf(plan, mode));

  const rows = dials.map((dial) => {
    const { short, spare, tight, write } = words[dial.mode];
    const onTime = hasRoom(dial) ? spare : tight;
    return { dial, text: isOnTime ? onTime : short, value: write(dial.value) };
  });

  function leadOf() {
    if (isReached) return `You ${isDue(projection) ? 'should be' : 'are'} there already.`;
    if (!isOnTime) return shortfallLead(rows, age);
    if (!dials.some(hasRoom)) return `Your plan gets you there${hasTime ? '' : ' just in time'}.`;
    return `You have room to spare. ${rows.length > 1 ? 'Any one of these' : 'This'} still gets you there.`;
  }

  const extraSaving = leverOf(plan, 'extraMonthly');
  const replaced =
    extraSaving > 0 && !isOnTime && dials.some(({ mode }) => mode === 'extraMonthly')
      ? ` The saving would replace your extra ${format.money(extraSaving)}.`
      : '';
  return { lead: leadOf() + replaced, rows };
}
