// What a review says about the events that have arrived, and the amounts that change.
import { kindOf } from '@/engine';
import { inSentence, quotedName } from '@/shared/constants/wording';
import { ownerMonthText } from '@/shared/utils/owners';
import { eventNames } from '@/shared/utils/resultWords';
import { longMonth } from '@/shared/utils/timeFormat';

const LABELS = {
  annualIncome: () => 'Take-home income',
  annualSpending: () => 'Annual spending',
  retirementSpending: () => 'Retirement spending',
  extraMonthlySaving: () => 'Extra monthly saving',
  monthlyContribution: ({ name }) => `Into ${inSentence(name)}`,
  amount: ({ name }) => inSentence(name),
};

export const figureLabel = ({ field, item }) => LABELS[field](item);

export function oneOffWords(event, profile, { money }) {
  const when = `You planned this for ${ownerMonthText(event, profile, event.fromAge)}.`;
  const question =
    kindOf(event).sign > 0 ? 'Is the money in your accounts?' : 'Has the money left your accounts?';
  return {
    title: `${inSentence(event.name)}, ${money(event.amount)}`,
    text: `${when} ${question}`,
  };
}

function lastingOpening(events) {
  const [event] = events;
  if (!event)
    return [
      'Your plan counts this saving already',
      'It joined your extra saving when an event arrived, and comes off that now, so it is counted once.',
    ];
  if (events.length > 1)
    return [
      `${eventNames(events)} have arrived`,
      'They become part of your own figures, and leave your events, so each is counted once.',
    ];
  return kindOf(event).isLoan
    ? [
        `${quotedName(event.name)} has ended`,
        'Its payment leaves your spending, and your plan saves that money instead.',
      ]
    : [
        `${quotedName(event.name)} has begun`,
        'It becomes part of your own figures, and leaves your events, so it is counted once.',
      ];
}

export function lastingWords({ lasting, prices, keepsUp }) {
  const [title, opening] = lastingOpening(lasting);
  const raised = prices && keepsUp ? ' The new figures allow for prices too.' : '';
  return { title, text: `${opening}${raised} Tap a figure to correct it.` };
}

export function pricesText({ prices, keepsUp, figures }, savingGrowthPct, { percent }) {
  // Every amount that rises may be on the card of a lasting change, above.
  const hasRows = figures.some(({ isFolded }) => !isFolded);
  return [
    !keepsUp && "Nothing is raised, and your amounts count as right at today's prices.",
    keepsUp &&
      prices.risePct > 0 &&
      `At your inflation rate, prices are up about ${percent(prices.risePct, 1)} since ${longMonth(prices.since)}.`,
    keepsUp && `Your plan counts on ${hasRows ? 'these' : 'the figures above'} rising.`,
    keepsUp && savingGrowthPct > 0 && 'Contributions get your saving growth once a year.',
    hasRows && 'Tap one to correct it.',
  ]
    .filter(Boolean)
    .join(' ');
}
