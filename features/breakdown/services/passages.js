// The workings and what they leave out, each as `[name, text]`, in words that are true of the plan.
import {
  covers,
  eventStarts,
  hasCash,
  hasLocks,
  hasMovingTarget,
  inflatedTarget,
  isDue,
  isPastCoastAge,
  leverOf,
  lockDelayOf,
  monthlySavingOf,
  shortfallOf,
  shownBalanceAt,
  startsFromEstimates,
  targetBasisOf,
  unlockedTargetAt,
  yearlyGrowthOf,
  yearOf,
} from '@/engine';
import { BALANCES_REQUEST, NOT_REACHED } from '@/shared/constants/wording';
import { lockSentence, shortfallSentence } from '@/shared/utils/resultWords';
import { dayPhrase, longMonth, spanText } from '@/shared/utils/timeFormat';

const sentences = (...parts) => parts.filter(Boolean).join(' ');

const hasEvents = (plan, projection) => eventStarts(plan.events, projection).length > 0;

function weighting({ projection, format: { number, percent } }) {
  const { fullMonths, yearlyDropPct } = targetBasisOf(projection);
  return `The first ${number(fullMonths / 12, 1)} years after you stop count in full, and each later year counts about ${percent(yearlyDropPct, 0)} less, because savings have time to grow. Later money never pays for earlier years. So the target depends on when you stop.`;
}

function outcome({ projection, today }) {
  const { enoughMonthIndex, fiMonthIndex, fiDate } = projection;
  if (enoughMonthIndex === null) return `The target is ${NOT_REACHED}.`;
  const delay = lockDelayOf(projection);
  return sentences(
    enoughMonthIndex === 0
      ? `It meets the target ${dayPhrase(projection.startDay, today)}.`
      : `It first meets the target after ${spanText(enoughMonthIndex)}, in ${longMonth(delay?.date ?? fiDate)}.`,
    delay &&
      (fiDate
        ? `Locked accounts make you wait until ${longMonth(fiDate)}.`
        : 'Locked accounts leave you with no date.'),
    isDue(projection, fiMonthIndex, today) && `That date has arrived, so ${BALANCES_REQUEST}.`,
  );
}

function eachMonth(facts) {
  const { plan, projection, today, format } = facts;
  const { money, number, percent } = format;
  const { total, growth } = projection;
  const monthlySaving = monthlySavingOf(plan);
  const balance = startsFromEstimates(projection)
    ? `an estimated ${format.wholeMoney(shownBalanceAt(projection, 0))}`
    : money(total);
  const start = `The balance starts at ${balance} ${dayPhrase(projection.startDay, today)}`;
  const [factor, saving] = [number(growth, 6), money(monthlySaving)];
  const savingGrowthPct = leverOf(plan, 'savingGrowthPct');
  return sentences(
    hasCash(plan)
      ? `${start}. What is invested is multiplied by ${factor}, cash only keeps pace with inflation, and you put in ${saving}.`
      : `${start}, and becomes balance × ${factor} + ${saving}.`,
    savingGrowthPct > 0
      ? `What goes into your accounts rises ${percent(savingGrowthPct)} a year on top of inflation.`
      : 'What you put in rises with inflation.',
    hasEvents(plan, projection) && 'Your events add to it or take from it as they come.',
    outcome(facts),
  );
}

function locks({ projection, today, format }) {
  const delay = lockDelayOf(projection);
  return sentences(
    'They count towards the target. To stop before one opens, you also need enough outside it to last until then.',
    delay && lockSentence(delay, today, format),
  );
}

function coast({ plan, projection, today, format: { neededMoney } }) {
  const { coastNumber, fiNumber, ageMonths, growth } = projection;
  const { coastAge } = plan.assumptions;
  const target = neededMoney(fiNumber);
  if (isPastCoastAge(plan, today))
    return `Your coast age is behind you, so Coast now needs the whole ${target}.`;

  const months = coastAge * 12 - ageMonths;
  const needed = `${neededMoney(coastNumber)} ${dayPhrase(projection.startDay, today)}`;
  const withEvents = hasEvents(plan, projection);
  if (withEvents || hasMovingTarget(projection) || hasCash(plan))
    return sentences(
      `To stop at ${coastAge} you would need ${neededMoney(unlockedTargetAt(projection, months))}. To get there in ${spanText(months)} with nothing more put in, Coast needs ${needed}.`,
      growth <= 1 && 'There is no real growth to help.',
      hasCash(plan) && 'Your cash counts as it is, and the rest is taken to be invested.',
      withEvents &&
        'Until then it counts windfalls, purchases, and costs that are more than you save.',
    );
  return coastNumber < fiNumber
    ? `${needed} would grow to ${target} in the ${spanText(months)} until you are ${coastAge}, with nothing more put in.`
    : `With no real growth to come before ${coastAge}, Coast needs the whole ${target}.`;
}

/** Those that follow the target. `facts` is `{ plan, projection, today, format }`. */
export function workingsOf(facts) {
  const { plan, projection, today, format } = facts;
  const { neededMoney, percent, number } = format;
  const { nominalReturnPct, inflationPct } = plan.assumptions;
  const { fiNumber, fiMonthIndex, fiDate, growth } = projection;
  const yearly = yearlyGrowthOf(nominalReturnPct, inflationPct);
  const factor = (ratePct) => number(1 + ratePct / 100);
  const shortfall = shortfallOf(projection);

  return [
    hasMovingTarget(projection) && ['How later years count', weighting(facts)],
    [
      'Return after inflation',
      `${factor(nominalReturnPct)} ÷ ${factor(inflationPct)} − 1 = ${percent((yearly - 1) * 100, 2)} a year, or ${percent((growth - 1) * 100, 3)} a month`,
    ],
    ['Each month', eachMonth(facts)],
    shortfall && [
      'Shortfall',
      sentences(
        shortfallSentence(shortfall, format),
        hasLocks(projection) && 'Locked accounts cannot help until they open.',
        'What is missing stays as a debt with no interest, until money that comes in pays it off.',
      ),
    ],
    hasLocks(projection) && ['Locked accounts', locks(facts)],
    ['Coast', coast(facts)],
    fiMonthIndex > 0 &&
      !covers(0, fiNumber) && [
        `In the money of ${yearOf(fiDate)}`,
        `After ${percent(inflationPct)} inflation a year, your target would read ${neededMoney(inflatedTarget(projection, inflationPct))} on a statement. It buys as much as ${neededMoney(fiNumber)} ${dayPhrase(projection.startDay, today)}.`,
      ],
  ].filter(Boolean);
}

export function leftOutOf({ plan, projection, format }) {
  const taxPct = leverOf(plan, 'retirementTaxPct');
  return [
    [
      'Tax',
      taxPct > 0
        ? `One average rate of ${format.percent(taxPct)} is taken from what you draw after you stop. Tax bands, allowances and tax on growth are left out.`
        : 'None is taken from growth or withdrawals. You can set a rate for tax in retirement under More, in Assumptions.',
    ],
    [
      'Early-withdrawal rules',
      hasLocks(projection)
        ? 'A locked account pays nothing until its age. Ways to draw on it sooner, and their penalties, are left out.'
        : 'Every account can be drawn on at any time, with no penalty, unless you lock it until an age.',
    ],
    [
      'Market swings',
      'Everything that is invested earns the same steady return. Real returns rise and fall, and bad early years matter most.',
    ],
  ];
}
