// What the app says before it saves a figure that looks like a slip.
import { listed, MILESTONE_NAMES, quotedName } from '@/shared/constants/wording';
import { QUESTION_LOOK } from './saveWords';

const MOST_LISTED = 3;

const FIELD_NAMES = {
  annualSpending: 'Spending',
  retirementSpending: 'Retirement spending',
  extraMonthlySaving: 'Extra saving',
};
const nameOf = ({ field, name }) => FIELD_NAMES[field] ?? quotedName(name);

const isFlow = (slip) => 'per' in slip;
const flowText = ({ amount, per }, { money }) => money(amount) + (per ? ` a ${per}` : '');

/** The `title` and `text` for one slip. */
function wordsOf(slip, format) {
  const { field, amount, usual, per } = slip;
  const { money, wholeMoney, number, percent } = format;
  if (field === 'rate')
    return {
      title: `Is the rate ${percent(amount)}?`,
      text: `For ${percent(amount * 100)}, type ${number(amount * 100)}.`,
    };
  if (isFlow(slip))
    return {
      title:
        field === 'contribution'
          ? `Put ${flowText(slip, format)} into ${nameOf(slip)}?`
          : `Is ${nameOf(slip)} ${flowText(slip, format)}?`,
      text: `That is ${comparisonOf(slip)}. Check for an extra digit${per === 'month' ? ', and that it is for one month' : ''}.`,
    };
  if (field === 'balance')
    return {
      title: `Does ${nameOf(slip)} hold ${money(amount)}?`,
      text: `Your plan expected about ${wholeMoney(usual)}. Check for a missing or an extra digit.`,
    };
  return {
    title: `Spend ${money(amount)} a year?`,
    text:
      amount < usual
        ? `That is less than a quarter of your ${money(usual)}. Check that no digit is missing, and that it is for a whole year.`
        : `That is more than four times your ${money(usual)}. Check for an extra digit.`,
  };
}

/** While amounts are hidden, "about 10 times" still shows a slip for what it is. */
function comparisonOf(slip, format) {
  if (isFlow(slip)) return slip.per ? 'more than you take home' : 'over ten years of your income';
  const { amount, usual } = slip;
  const { hidesAmounts, money, wholeMoney, number, percent } = format;
  if (!hidesAmounts) return `${money(amount)} (about ${wholeMoney(usual)} was expected)`;
  const times = amount / usual;
  if (times > 1) return `about ${number(times, 0)} times what was expected`;
  return `${times < 0.01 ? 'under 1%' : `about ${percent(times * 100, 0)}`} of what was expected`;
}

function listOf(slips, format) {
  const lines = slips
    .slice(0, MOST_LISTED)
    .map((slip) => `${nameOf(slip)}: ${comparisonOf(slip, format)}`);
  if (slips.length > MOST_LISTED) lines.push(`and ${slips.length - MOST_LISTED} more`);
  return `${lines.join('\n')}\n\nCheck for a missing or an extra digit.`;
}

/** @param {string[]} undone The milestones that were recorded today, and that the new figures no longer meet. */
export function slipQuestion(slips, undone, format) {
  const [slip, ...others] = slips;
  const words =
    others.length > 0 || (format.hidesAmounts && slip.field !== 'rate')
      ? {
          title: others.length > 0 ? 'Are these figures right?' : 'Is this figure right?',
          text: listOf(slips, format),
        }
      : wordsOf(slip, format);
  const option =
    undone.length > 0 &&
    `Clear today's record of ${listed(undone.map((kind) => MILESTONE_NAMES[kind]))}`;
  return { ...QUESTION_LOOK, ...words, option, confirmLabel: 'Yes, save it' };
}
