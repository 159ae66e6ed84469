// What a review says about the events that have arrived, and the amounts that change.
import { kindOf } from '@/engine';
import { inSentence, sentences } from '@/shared/constants/wording';
import { ownerMonthText } from '@/shared/utils/owners';
import { longMonth } from '@/shared/utils/timeFormat';

const LABELS = {
  annualIncome: () => 'Take-home income',
  annualSpending: () => 'Annual spending',
  retirementSpending: () => 'Retirement spending',
  extraMonthlySaving: () => 'Extra monthly saving',
  monthlyContribution: ({ name }) => `Into ${inSentence(name)}`,
  keepUpTo: ({ name }) => `Limit of ${inSentence(name)}`,
  amount: ({ name }) => inSentence(name),
};

/** Someone who `hasStopped` has one spending. */
export const figureLabel = ({ field, item }, hasStopped) =>
  LABELS[hasStopped && field === 'retirementSpending' ? 'annualSpending' : field](item);

export function oneOffWords(event, profile, { money }) {
  const when = `You planned this for ${ownerMonthText(event, profile, event.fromAge)}.`;
  const question =
    kindOf(event).sign > 0 ? 'Is the money in your accounts?' : 'Has the money left your accounts?';
  return {
    title: `${inSentence(event.name)}, ${money(event.amount)}`,
    text: `${when} ${question}`,
  };
}

export function pricesText({ prices, keepsUp }, savingGrowthPct, { percent }) {
  return sentences(
    !keepsUp && "Nothing is raised, and your amounts count as right at today's prices.",
    keepsUp &&
      prices.risePct > 0 &&
      `At your inflation rate, prices are up about ${percent(prices.risePct, 1)} since ${longMonth(prices.since)}.`,
    keepsUp && savingGrowthPct > 0 && 'Contributions get your saving growth once a year.',
    'Tap one to correct it.',
  );
}
