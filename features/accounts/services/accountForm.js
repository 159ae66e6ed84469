// An account as the fields of a form, and back. Its type decides what is asked, and how the rest starts.
import { LIMITS, TYPE_DEFAULTS } from '@/engine';
import {
  accountAmountRule,
  choiceRule,
  exactAgeRule,
  nameRule,
  percentRule,
  yearsRule,
} from '@/shared/forms/rules/entryRules';
import { TYPE_LOOKS } from './accountTypes';

/** What the engine takes these to be where an account has none. */
const WHEN_ABSENT = { taxedPct: 100, isBeforePay: false };

export const asksLock = ({ type }) => Boolean(TYPE_LOOKS[type]?.asksLock);

const isLocked = (texts) => texts.isLocked === true;

const askedIf = (isAsked, rule) => ({ ...rule, isAsked });

export const accountRules = (
  format,
  { stoppedOn, partnerBirthDate },
  stored,
  asksSource = false,
) => ({
  name: nameRule('Name'),
  type: { ...choiceRule('Type'), check: ({ type }) => (type ? null : 'Choose a type') },
  balance: accountAmountRule(format, 'Balance'),
  isMoved: {
    ...choiceRule('This money is'),
    isAsked: ({ balance = '' }) => asksSource && format.parse(balance, 'money').value !== 0,
    check: ({ isMoved }) => (isMoved === null ? 'Choose one' : null),
  },
  ...(!stoppedOn && { monthlyContribution: accountAmountRule(format, 'Monthly contribution', 0) }),
  isLocked: {
    ...choiceRule('When can you take it out?'),
    check: (values) => (asksLock(values) && values.isLocked === null ? 'Choose one' : null),
  },
  lockedUntilAge: askedIf(
    isLocked,
    exactAgeRule(format, 'Locked until age', LIMITS.lockedUntilAge),
  ),
  ...(partnerBirthDate && { isPartners: askedIf(isLocked, choiceRule('Whose account is it?')) }),
  opensYearsAfterStop: askedIf(
    isLocked,
    yearsRule(format, 'Or years after I stop', LIMITS.opensYearsAfterStop, {
      isWhole: true,
      whenEmpty: null,
    }),
  ),
  paidIn: askedIf(
    (texts) =>
      isLocked(texts) &&
      (texts.type === 'roth' || (texts.type === stored.type && typeof stored.paidIn === 'number')),
    accountAmountRule(format, 'Paid in so far', null),
  ),
  growth: choiceRule('Growth'),
  returnPct: askedIf(
    ({ growth }) => growth === 'own',
    percentRule(format, 'Yearly rate', LIMITS.nominalReturnPct),
  ),
  keepUpTo: askedIf(
    ({ growth }) => growth !== 'invested',
    accountAmountRule(format, 'Keep up to', null),
  ),
  taxedPct: percentRule(format, 'Taxed share', LIMITS.taxedPct),
  isBeforePay: choiceRule('Paid before take-home'),
});

/** How the fields under "More" start for a type. */
export const startOf = (type) => ({
  growth: type === 'cash' ? 'cash' : 'invested',
  ...TYPE_DEFAULTS[type],
});

/** The names of those that are not as their type starts them. */
export const changedIn = (values) =>
  Object.entries(startOf(values.type)).flatMap(([name, start]) =>
    values[name] === start ? [] : name,
  );

export const hasMoreToShow = (values) =>
  changedIn(values).length > 0 || (isLocked(values) && !asksLock(values));

/** `isLocked` is null until it is answered, so a change to a type that asks it does ask. */
export function fieldsOf(account) {
  const { isCash, returnPct = null, lockedUntilAge } = account;
  const usualGrowth = isCash ? 'cash' : 'invested';
  return {
    type: null,
    isMoved: null,
    isPartners: false,
    ...WHEN_ABSENT,
    ...account,
    isLocked: lockedUntilAge || asksLock(account) ? Boolean(lockedUntilAge) : null,
    growth: returnPct === null ? usualGrowth : 'own',
  };
}

/** A field that was not asked no longer applies, and is cleared. */
export function accountFrom(stored, { growth, isLocked: _, ...values }) {
  const staysAbsent = ([name, value]) =>
    stored.type && !(name in stored) && value === WHEN_ABSENT[name];
  return {
    id: stored.id,
    // Someone who has stopped is not asked for it, and keeps what is stored.
    monthlyContribution: stored.monthlyContribution ?? 0,
    isCash: growth === 'cash',
    returnPct: null,
    keepUpTo: null,
    lockedUntilAge: null,
    opensYearsAfterStop: null,
    paidIn: null,
    isPartners: false,
    ...Object.fromEntries(Object.entries(values).filter((entry) => !staysAbsent(entry))),
  };
}
