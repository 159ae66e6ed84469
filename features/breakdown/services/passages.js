// The workings and what they leave out, each as `[name, text]`, in words that are true of the plan.
import {
  covers,
  eventStarts,
  hasLocks,
  hasLocksUntil,
  hasMovingTarget,
  hasSteady,
  hasUnevenNeeds,
  inflatedTarget,
  isDue,
  isPastCoastAge,
  leverOf,
  lockDelayOf,
  monthlySavingOf,
  shortfallOf,
  spendingAtRate,
  startsFromEstimates,
  targetAt,
  targetBasisOf,
  taxPctAt,
  unlockedTargetAt,
  wholeToCover,
  yearlyGrowthOf,
  yearOf,
} from '@/engine';
import { BALANCES_REQUEST, NOT_REACHED, sentences } from '@/shared/constants/wording';
import { stepOf, workSentence } from '@/shared/utils/dateMeaning';
import {
  lockSentence,
  moneyWords,
  paidInSentence,
  shortfallSentence,
  startTotalText,
} from '@/shared/utils/resultWords';
import { canSpend, hasStopped } from '@/shared/utils/stoppedWords';
import { monthAt, spanText } from '@/shared/utils/timeFormat';

const hasAny = ({ accounts }, field) => accounts.some((one) => typeof one[field] === 'number');

const hasEvents = (plan, projection) => eventStarts(plan.events, projection).length > 0;

/** "in March 2048", or "today". */
const whenIs = (monthIndex, { projection }) =>
  monthIndex > 0 ? `in ${monthAt(projection, monthIndex)}` : 'today';

/** What the target is for, above its parts. */
export function targetLead(facts) {
  const { projection } = facts;
  const { monthIndex } = targetBasisOf(projection);
  const when = whenIs(monthIndex, facts);
  if (hasStopped(projection)) return `What it takes ${when} to keep up your spending.`;
  const { verb } = stepOf(projection, monthIndex);
  if (!hasMovingTarget(projection)) return `What you need to ${verb}.`;
  return monthIndex === (projection.fiMonthIndex ?? 0)
    ? `What you need to ${verb} ${when}.`
    : `What you would need to ${verb} ${when}, if nothing were locked. Waiting for a lock does not lower your target.`;
}

function tax(facts) {
  const { plan, projection, format } = facts;
  const { monthIndex } = targetBasisOf(projection);
  const [ratePct, paidPct] = [leverOf(plan, 'retirementTaxPct'), taxPctAt(projection, monthIndex)];
  const [rate, share] = [format.percent(ratePct), format.percent((paidPct * 100) / ratePct, 1)];
  return `${rate} × ${share} = ${format.percent(paidPct, 1)} of all that you draw. ${rate} is your tax in retirement, and ${share} the taxed share of your accounts, by what each holds ${whenIs(monthIndex, facts)}.`;
}

function weighting({ projection, format: { number, percent } }) {
  const { weighting: counted, fullMonths, yearlyDropPct } = targetBasisOf(projection);
  const start = hasStopped(projection) ? 'from now' : `after you ${stepOf(projection).verb}`;
  const less = `counts about ${percent(yearlyDropPct, 0)} less than the one before`;
  return sentences(
    'There are two ways to add up the years ahead, and your target takes the more careful.',
    counted === 'early'
      ? `For you, the first ${number(fullMonths / 12, 1)} years ${start} count in full, and each later year ${less}. That way you don't lean on money that is a long way off.`
      : `For you, each year ${start} ${less}, as if savings grew at your withdrawal rate. That way you don't lean on income that ends, or make light of a late cost.`,
    'Later money never pays for earlier years.',
  );
}

function outcome(facts) {
  const { projection } = facts;
  const { fiMonthIndex } = projection;
  const delay = lockDelayOf(projection);
  if (fiMonthIndex === null)
    return delay ? 'Locked accounts leave you with no date.' : `The target is ${NOT_REACHED}.`;
  if (isDue(projection)) return `That meets the target, so ${BALANCES_REQUEST} to confirm it.`;
  if (fiMonthIndex === 0) return 'It meets the target today.';
  const when = `after ${spanText(fiMonthIndex)}, ${whenIs(fiMonthIndex, facts)}`;
  // A total can pass the target of the date years before it, while too much of it is locked.
  return delay
    ? `Allowing for locked accounts, it is first enough ${when}.`
    : `It first meets the target ${when}.`;
}

function spendable({ projection, format }) {
  const most = spendingAtRate(projection);
  const total = startTotalText(projection, format);
  if (canSpend(projection) === 0)
    return `By the same sum, ${total} leaves nothing for everyday spending.`;
  return sentences(
    `By the same sum, ${total} is enough for up to ${format.wholeMoney(most)} a year.`,
    canSpend(projection) < most &&
      `But at your own return that would not last, and the most that does is ${format.wholeMoney(canSpend(projection))}.`,
  );
}

function eachMonth(facts) {
  const { plan, projection, format } = facts;
  const { money, number, percent } = format;
  const { total, growth } = projection;
  const monthlySaving = monthlySavingOf(plan);
  const balance = startsFromEstimates(projection)
    ? startTotalText(projection, format)
    : money(total);
  const start = `The balance starts today at ${balance}`;
  const [factor, saving] = [number(growth, 6), money(monthlySaving)];
  const savingGrowthPct = leverOf(plan, 'savingGrowthPct');
  const steady = [
    plan.accounts.some(({ isCash, returnPct = null }) => isCash && returnPct === null) &&
      'cash only keeps pace with inflation',
    hasAny(plan, 'returnPct') && 'an account with its own rate earns that, less inflation',
  ].filter(Boolean);
  return sentences(
    hasSteady(plan)
      ? `${start}. What is invested is multiplied by ${factor}, ${steady.join(', ')}, and you put in ${saving}.`
      : `${start}, and becomes balance × ${factor} + ${saving}.`,
    savingGrowthPct > 0
      ? `What goes into your accounts rises ${percent(savingGrowthPct)} a year on top of inflation.`
      : 'What you put in rises with inflation.',
    hasAny(plan, 'keepUpTo') && 'Whatever an open account holds above its limit is invested.',
    hasEvents(plan, projection) && 'Your events add to it or take from it as they come.',
    outcome(facts),
    projection.fiMonthIndex !== null && workSentence(projection),
  );
}

function locks(facts) {
  const { projection, format } = facts;
  const { monthIndex, lock } = targetBasisOf(projection);
  const delay = !hasStopped(projection) && lockDelayOf(projection);
  const rule =
    'They count towards the target, but until one opens you need enough outside it to live on.';
  const paidIn = paidInSentence(projection, delay && !lock ? delay.monthIndex : monthIndex, format);
  if (!lock) return sentences(rule, delay && lockSentence(delay, format), paidIn);

  const bridge = wholeToCover(lock.bridge);
  const locked = wholeToCover(projection.fiNumber) - bridge;
  const occasion = hasStopped(projection)
    ? 'You'
    : `To ${stepOf(projection, monthIndex).verb} ${whenIs(monthIndex, facts)}, you`;
  return sentences(
    rule,
    `${occasion} need ${format.wholeMoney(bridge)} to last until ${monthAt(projection, lock.month)}, on top of the ${format.wholeMoney(locked)} that is still locked. Together they make your target.`,
    paidIn,
  );
}

function coast({ plan, projection, today, format: { neededMoney } }) {
  const { coastNumber, fiNumber, ageMonths, growth } = projection;
  const { coastAge } = plan.assumptions;
  const needed = `${neededMoney(coastNumber)} today`;
  const isMoving = hasMovingTarget(projection);
  const target = neededMoney(fiNumber);
  if (isPastCoastAge(plan, today))
    return isMoving
      ? `Your coast age is behind you, so Coast now needs all that it takes to ${stepOf(projection, 0).verb}: ${neededMoney(targetAt(projection, 0))} today.`
      : `Your coast age is behind you, so Coast now needs the whole ${target}.`;

  const months = coastAge * 12 - ageMonths;
  const isAllItTakes = covers(coastNumber, targetAt(projection, 0));
  const withEvents = hasEvents(plan, projection);
  if (!withEvents && !isMoving && !hasSteady(plan))
    return isAllItTakes
      ? `With no real growth to come before ${coastAge}, Coast needs the whole ${target}.`
      : `${needed} would grow to ${target} in the ${spanText(months)} until you are ${coastAge}, with nothing more put in.`;

  const aside = hasLocksUntil(projection, months + 1) ? ', if nothing were still locked' : '';
  const atCoastAge = `To ${stepOf(projection, months).verb} at ${coastAge} you would need ${neededMoney(unlockedTargetAt(projection, months))}${aside}.`;
  if (isAllItTakes)
    return `${atCoastAge} Getting there with nothing more put in takes at least as much as ${stepOf(projection, 0).doing} now, so Coast needs just that: ${needed}.`;
  return sentences(
    atCoastAge,
    workSentence(projection, months) && 'That counts pay after that age, which Coast does without.',
    `To get there in ${spanText(months)} with nothing more put in, Coast needs ${needed}.`,
    growth <= 1 && !hasAny(plan, 'returnPct') && 'There is no real growth to help.',
    hasSteady(plan) &&
      `${hasAny(plan, 'returnPct') ? 'An account with its own rate grows by that where it beats inflation, any' : 'Your'} cash counts as it is, and the rest is taken to be invested.`,
    withEvents &&
      'Until then it counts windfalls, purchases, and costs that are more than you save.',
  );
}

/** Those that follow the target. `facts` is `{ plan, projection, today, format }`. */
export function workingsOf(facts) {
  const { plan, projection, format } = facts;
  const { neededMoney, percent, number } = format;
  const { nominalReturnPct, inflationPct } = plan.assumptions;
  const { fiNumber, fiMonthIndex, fiDate, growth } = projection;
  const yearly = yearlyGrowthOf(nominalReturnPct, inflationPct);
  const factor = (ratePct) => number(1 + ratePct / 100);
  const isWorking = !hasStopped(projection);
  const shortfall = isWorking && shortfallOf(projection);

  return [
    !isWorking && ['What you can spend', spendable(facts)],
    leverOf(plan, 'retirementTaxPct') > 0 && ['Tax on what you draw', tax(facts)],
    hasUnevenNeeds(projection) && ['How later years count', weighting(facts)],
    [
      'Return after inflation',
      `${factor(nominalReturnPct)} ÷ ${factor(inflationPct)} − 1 = ${percent((yearly - 1) * 100, 2)} a year, or ${percent((growth - 1) * 100, 3)} a month`,
    ],
    isWorking && ['Each month', eachMonth(facts)],
    shortfall && [
      'Shortfall',
      sentences(
        shortfallSentence(shortfall, format),
        hasLocks(projection) &&
          !shortfall.isLocked &&
          'Locked accounts cannot help until they open.',
        'What is missing stays as a debt with no interest, until money that comes in pays it off.',
      ),
    ],
    hasLocks(projection) && ['Locked accounts', locks(facts)],
    isWorking && ['Coast', coast(facts)],
    fiMonthIndex > 0 &&
      !covers(0, fiNumber) && [
        `In the money of ${yearOf(fiDate)}`,
        `After ${percent(inflationPct)} inflation a year, your target would read ${neededMoney(inflatedTarget(projection, inflationPct))} on a statement. That is ${neededMoney(fiNumber)} in ${moneyWords(projection)}.`,
      ],
  ].filter(Boolean);
}

export function leftOutOf({ plan, projection, format }) {
  const taxPct = leverOf(plan, 'retirementTaxPct');
  return [
    [
      'Tax',
      taxPct > 0
        ? `One average rate of ${format.percent(taxPct)} is taken from the taxed share of what you draw. Tax bands, allowances, tax on growth and the order in which you draw on accounts are left out.`
        : 'None is taken from growth or withdrawals. You can set a rate for tax in retirement under More, in Assumptions.',
    ],
    [
      'Early-withdrawal rules',
      hasLocks(projection)
        ? `A locked account pays nothing${hasAny(plan, 'paidIn') ? ' but any sum paid in' : ''} until it opens, when you said that it would. Whether its rules allow that, and any penalties, are left out.`
        : 'Every account can be drawn on at any time, with no penalty, unless you lock it until an age.',
    ],
    [
      'Market swings',
      'Everything that is invested earns the same steady return. Real returns rise and fall, and bad early years matter most.',
    ],
  ];
}
