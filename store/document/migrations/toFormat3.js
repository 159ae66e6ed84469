// From format 2 to 3: a milestone record becomes a bare day, and a Cash account keeps pace with inflation.
import { validate } from '../validate';
import { balanceDayOf, FORMAT_2_SCHEMAS, monthOf, USUAL_ASSUMPTIONS } from './olderFormats';

/**
 * Format 2 showed a record only while the total stored with it would still meet the milestone. A record
 * with no total always showed. This goes by the plain formulas, and keeps any record that events could explain.
 */
function wasShown({ kind, firstReachedAt: day, total }, document) {
  const { profile, assumptions = USUAL_ASSUMPTIONS, events = [] } = document;
  const lowersTarget = (event) =>
    event.isCounted && ['income', 'paymentEnds', 'windfall'].includes(event.kind);
  if (total === undefined || !profile?.birthDate || events.some(lowersTarget)) return true;

  const { nominalReturnPct, inflationPct, withdrawalRatePct, retirementTaxPct = 0 } = assumptions;
  const spending = assumptions.retirementSpending ?? profile.annualSpending;
  const target = spending / (1 - retirementTaxPct / 100) / (withdrawalRatePct / 100);
  const years = assumptions.coastAge - (monthOf(day) - monthOf(profile.birthDate)) / 12;
  const growth = ((100 + nominalReturnPct) / (100 + inflationPct)) ** Math.max(0, years);
  return (
    total + 0.005 >=
    { full: target, halfway: target / 2, coast: target / Math.max(1, growth) }[kind]
  );
}

/**
 * A record could hold an `earlier` one too, and the older of the two is kept if it showed, or was made on a
 * day of saved balances. Any other came from an experiment.
 */
function recordsAsDays(document) {
  const { milestones, accounts = [], history = [] } = document;
  const balanceDays = [...accounts.map(balanceDayOf), ...history.map(({ day }) => day)];
  const isKept = (record) =>
    record.firstReachedAt &&
    (balanceDays.includes(record.firstReachedAt) || wasShown(record, document));

  return milestones.flatMap(({ total, earlier, ...record }) => {
    if (total === undefined && !earlier) return [record];
    const kept = [
      { kind: record.kind, ...earlier },
      { ...record, total },
    ].find(isKept);
    return kept ? [{ ...record, firstReachedAt: kept.firstReachedAt }] : [];
  });
}

const isUndecidedCash = ({ type, isCash }) => type === 'cash' && isCash === undefined;

export function toFormat3(document) {
  validate(document, FORMAT_2_SCHEMAS);
  const { accounts, milestones } = document;
  const asCash = (account) => (isUndecidedCash(account) ? { ...account, isCash: true } : account);
  return {
    ...document,
    ...(milestones?.some((record) => 'total' in record || 'earlier' in record) && {
      milestones: recordsAsDays(document),
    }),
    ...(accounts?.some(isUndecidedCash) && { accounts: accounts.map(asCash) }),
  };
}
