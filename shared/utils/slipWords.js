// What the app says before it saves a figure that looks like a slip, or that would count something twice.
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { kindOf } from '@/engine';
import { quotedName } from '@/shared/constants/wording';
import { ownerMonthText } from './owners';
import { eventNames } from './resultWords';

const MOST_LISTED = 3;
const LOOK = { icon: CircleQuestionMark, tone: 'caution' };

function titleOf({ field, name, amount }, { money }) {
  return field === 'balance'
    ? `Does ${quotedName(name)} hold ${money(amount)}?`
    : `Spend ${money(amount)} a year?`;
}

function reasonOf({ field, amount, usual }, { money, wholeMoney }) {
  if (field === 'balance')
    return `Your plan expected about ${wholeMoney(usual)}. Check for a missing or an extra digit.`;
  return amount < usual
    ? `That is less than a quarter of your ${money(usual)}. Check that no digit is missing, and that it is for a whole year.`
    : `That is more than four times your ${money(usual)}. Check for an extra digit.`;
}

const FIELD_NAMES = { annualSpending: 'Spending', retirementSpending: 'Retirement spending' };

/** While amounts are hidden, "about 10 times" still shows a slip for what it is. */
function comparisonOf({ amount, usual }, { hidesAmounts, money, wholeMoney, number, percent }) {
  if (!hidesAmounts) return `${money(amount)} (about ${wholeMoney(usual)} was expected)`;
  const times = amount / usual;
  if (times > 1) return `about ${number(times, 0)} times what was expected`;
  return `${times < 0.01 ? 'under 1%' : `about ${percent(times * 100, 0)}`} of what was expected`;
}

function listOf(slips, format) {
  const lines = slips
    .slice(0, MOST_LISTED)
    .map(
      (slip) =>
        `${FIELD_NAMES[slip.field] ?? quotedName(slip.name)}: ${comparisonOf(slip, format)}`,
    );
  if (slips.length > MOST_LISTED) lines.push(`and ${slips.length - MOST_LISTED} more`);
  return `${lines.join('\n')}\n\nCheck for a missing or an extra digit.`;
}

export function slipQuestion(slips, format) {
  const [slip, ...others] = slips;
  const words =
    others.length > 0 || format.hidesAmounts
      ? {
          title: others.length > 0 ? 'Are these figures right?' : 'Is this figure right?',
          text: listOf(slips, format),
        }
      : { title: titleOf(slip, format), text: reasonOf(slip, format) };
  return { ...LOOK, ...words, confirmLabel: 'Yes, save it' };
}

export const earlyQuestion = (event, profile, { money }) => ({
  ...LOOK,
  title: `Has ${quotedName(event.name)} happened already?`,
  text: `You planned this ${money(event.amount)} for ${ownerMonthText(event, profile, event.fromAge)}, and your balances are ${kindOf(event).sign > 0 ? 'higher' : 'lower'} than expected. If it has happened, it leaves your events, so that it is counted once.`,
  cancelLabel: 'Not yet',
  confirmLabel: 'It happened',
});

export const loanQuestion = ({ loans, payments }, retirementSpending, { money }) => ({
  ...LOOK,
  title: `Does your retirement spending of ${money(retirementSpending)} include ${eventNames(loans)}?`,
  text: `It should, since your plan takes the payments off when they end. If you left out this ${money(payments)} a year, adding it back makes ${money(retirementSpending + payments)}, so that it doesn't come off twice.`,
  cancelLabel: 'No, add it back',
  confirmLabel: 'Yes, save it',
});

export const loanRefusal = ({ field, payments, spending }, { money }) => [
  'Not saved',
  field === 'retirementSpending'
    ? `Your loans come to ${money(payments)} a year, which is more than retirement spending of ${money(spending)}. Count them in it: your plan drops each one when it ends.`
    : `Your loans come to ${money(payments)} a year, which is more than spending of ${money(spending)}. Your spending should include them.`,
];
