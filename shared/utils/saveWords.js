// What a save asks about the meaning of a figure, and why it may be refused.
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { kindOf } from '@/engine';
import { quotedName } from '@/shared/constants/wording';
import { ownerMonthText } from './owners';
import { eventNames } from './resultWords';

export const QUESTION_LOOK = { icon: CircleQuestionMark, tone: 'caution' };

/** Neither answer is the default, so neither button stands out. */
const question = (title, text, [cancelLabel, confirmLabel]) => ({
  ...QUESTION_LOOK,
  title,
  text,
  cancelLabel,
  confirmLabel,
  isEven: true,
});

export function plansQuestion(action, event, plans) {
  const [name, kept] = [quotedName(event.name), eventNames(plans)];
  const count = `${kept} ${plans.length > 1 ? 'count' : 'counts'} it too.`;
  const [title, text] = {
    add: [`Where should ${name} count?`, `You have also kept ${kept}.`],
    change: [
      `Where should ${name} change?`,
      `${count} A change to this plan alone leaves a copy there.`,
    ],
    delete: [
      `Where should ${name} be deleted?`,
      `${count} In this plan alone, it is switched off.`,
    ],
  }[action];
  return question(title, text, ['Only in this one', 'In every plan']);
}

const inPlan = (kept) => (kept ? ` in ${quotedName(kept.name)}` : '');

export const loanQuestion = ({ loans, payments }, spending, kept, { money }) =>
  question(
    `Does your retirement spending of ${money(spending)}${inPlan(kept)} include ${eventNames(loans)}?`,
    `It should, since your plan takes the payments off when they end. If you left out this ${money(payments)} a year, adding it back makes ${money(spending + payments)}, so that it doesn't come off twice.`,
    ['No, add it back', 'Yes, save it'],
  );

export function moveQuestion(accounts, isLeaving) {
  const title = isLeaving ? 'Which account did it go to?' : 'Which account did it come from?';
  const options = accounts.map(({ id, name }) => ({ value: id, label: name }));
  return { ...QUESTION_LOOK, title, choice: { label: 'Account', options }, confirmLabel: 'Next' };
}

export const spendingQuestion = (events, typed, usual, { money }) =>
  question(
    `Does ${money(typed)} leave out ${eventNames(events)}?`,
    `It should, since your plan counts that separately. If it doesn't, your spending is saved as ${money(usual)}.`,
    ["No, it's in there", 'Yes, save it'],
  );

export const savingQuestion = (event, amount, { money }) =>
  question(
    amount > 0
      ? `Is this the money from ${quotedName(event.name)}?`
      : `Is this because of ${quotedName(event.name)}?`,
    `You are saving ${money(Math.abs(amount))} ${amount > 0 ? 'more' : 'less'} a month. Your plan allows for ${quotedName(event.name)} already, so if this is the same money, it is counted once.`,
    ['No', 'Yes'],
  );

export const earlyQuestion = (event, profile, { money }) =>
  question(
    `Has ${quotedName(event.name)} happened already?`,
    `You planned this ${money(event.amount)} for ${ownerMonthText(event, profile, event.fromAge)}, and your balances are ${kindOf(event).sign > 0 ? 'higher' : 'lower'} than expected. If it has happened, it leaves your events, so that it is counted once.`,
    ['Not yet', 'It happened'],
  );

export const correctionQuestion = ({ name }) =>
  question(
    'Is this a correction?',
    `${quotedName(name)} is far from what your plan expected. If its first balance was wrong, the difference won't count as ahead or behind.`,
    ['No, it changed', 'Yes, a correction'],
  );

/** A result of the engine's `floorBreach`, in the present plan or a `kept` one. */
export function floorRefusal({ field, amount, events, spending }, { money }, kept) {
  const come = events.length > 1 ? 'come' : 'comes';
  const which = field === 'retirementSpending' ? 'retirement spending' : 'spending';
  return `${eventNames(events)} ${come} to ${money(amount)} a year. Your plan takes that off your ${which}${inPlan(kept)}, which is only ${money(spending)}.`;
}

export const limitRefusal = (most, things) =>
  `This would make more than ${most} ${things}. Combine or delete some first.`;

export const missedRefusal = ({ name }) =>
  `The month of ${quotedName(name)} has gone by. Give it a new date in Events first.`;
