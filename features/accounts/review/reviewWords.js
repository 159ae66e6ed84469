// What a review says about the events that have arrived, and the amounts that change.
import { kindOf } from '@/engine';
import { inSentence, quotedName } from '@/shared/constants/wording';
import { eventNames } from '@/shared/utils/resultWords';
import { longMonth, monthAtAgeText } from '@/shared/utils/timeFormat';

const LABELS = {
  annualSpending: () => 'Annual spending',
  retirementSpending: () => 'Retirement spending',
  extraMonthlySaving: () => 'Extra monthly saving',
  monthlyContribution: ({ name }) => `Into ${inSentence(name)}`,
  amount: ({ name }) => inSentence(name),
};

export const figureLabel = ({ field, item }) => LABELS[field](item);

export function oneOffWords(event, birthDate, { money }) {
  const when = `You planned this for ${monthAtAgeText(birthDate, event.fromAge)}.`;
  const question =
    kindOf(event).sign > 0 ? 'Is the money in your accounts?' : 'Has the money left your accounts?';
  return {
    title: `${inSentence(event.name)}, ${money(event.amount)}`,
    text: `${when} ${question}`,
  };
}

export function lastingWords(events) {
  if (events.length > 1)
    return {
      title: `${eventNames(events)} have arrived`,
      text: 'They become part of your own figures, and leave your events, so each is counted once. Tap a figure to correct it.',
    };
  const [event] = events;
  return kindOf(event).isLoan
    ? {
        title: `${quotedName(event.name)} has ended`,
        text: 'Its payment leaves your spending, and your plan saves that money instead. Tap a figure to correct it.',
      }
    : {
        title: `${quotedName(event.name)} has begun`,
        text: 'It becomes part of your own figures, and leaves your events, so it is counted once. Tap a figure to correct it.',
      };
}

export function pricesText({ prices, keepsUp }, savingGrowthPct, { percent }) {
  if (!keepsUp)
    return "These stay as they are, and count as right at today's prices. Tap one to correct it.";
  const growth =
    savingGrowthPct > 0 ? ' Contributions get your saving growth as well, once a year.' : '';
  if (prices.risePct === 0)
    return `Your plan counts on these rising.${growth} Tap one to correct it.`;
  return `At your inflation rate, prices are up about ${percent(prices.risePct, 1)} since ${longMonth(prices.since)}. Your plan counts on these rising too.${growth} Tap one to correct it.`;
}
