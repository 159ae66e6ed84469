// The assumptions as fields: each one's lever, entry rule, slider and line of help.
import {
  coastAgeLimit,
  completedYears,
  EVENT_KINDS,
  hasSteady,
  isDue,
  isPastCoastAge,
  leverOf,
  LEVERS,
  marketReturnPct,
  yearlyGrowthOf,
} from '@/engine';
import { BALANCES_REQUEST, NOT_REACHED } from '@/shared/constants/wording';
import { ageRule, percentRule, spendingRule } from '@/shared/forms/rules/entryRules';
import { moneyWords } from '@/shared/utils/resultWords';
import { hasStopped } from '@/shared/utils/stoppedWords';
import { longMonth } from '@/shared/utils/timeFormat';
import { scaleOver, spendingScale } from './sliderScales';

// Only the return after inflation enters the date, so high nominal rates can be entered as that.
const REAL_RETURN = 'Above that, enter your return after inflation, and set inflation to 0';
const FOR_MORE = { returnPct: REAL_RETURN, inflationPct: REAL_RETURN };

function coastHelp({ plan, projection }, today) {
  const { coastMonthIndex, coastDate, fiMonthIndex } = projection;
  if (isPastCoastAge(plan, today))
    return 'That age is behind you, so Coast comes with the full target';
  if (coastMonthIndex === null) return `Coast, when you could stop saving, is ${NOT_REACHED}`;
  if (isDue(projection, 'coast')) return `Coast is due now, so ${BALANCES_REQUEST}`;
  const when = coastMonthIndex === 0 ? 'today' : longMonth(coastDate);
  return coastMonthIndex === fiMonthIndex
    ? `You reach Coast and your full target together, ${coastMonthIndex === 0 ? '' : 'in '}${when}`
    : `Coast: stop saving from ${when} and still get there by ${plan.assumptions.coastAge}`;
}

function returnHelp(plan, format) {
  const { assumptions } = plan;
  const growth = yearlyGrowthOf(assumptions.nominalReturnPct, assumptions.inflationPct);
  const meaning = hasSteady(plan) ? 'On invested money, after fees' : 'Average growth, after fees';
  return `${meaning}\n${format.percent((growth - 1) * 100, 2)} after inflation`;
}

function withdrawalHelp(plan, format) {
  const multiple = format.number(100 / plan.assumptions.withdrawalRatePct, 1);
  const others = [
    leverOf(plan, 'retirementTaxPct') > 0 && 'tax',
    plan.events.some(({ kind, isCounted }) => isCounted && !EVENT_KINDS[kind].needsWork) &&
      'events',
  ].filter(Boolean);
  const rest = others.length > 0 ? `, adjusted for ${others.join(' and ')}` : '';
  if (hasStopped({ plan })) return `The share you take out each year\nIt caps what you can spend`;
  return `The share you take out each year\nTarget is ${multiple} × spending${rest}`;
}

function stockHelp(plan, format) {
  const past = format.percent(marketReturnPct(leverOf(plan, 'stockSharePct')), 1);
  return `Changes ${hasStopped({ plan }) ? 'only the odds' : 'the odds, not the date'}. This mix grew ${past} a year after inflation`;
}

const RATE_HELP = {
  returnPct: returnHelp,
  inflationPct: (plan) =>
    `How fast prices rise. Your ${hasStopped({ plan }) ? 'spending rises' : 'saving and spending rise'} with them`,
  withdrawalRatePct: withdrawalHelp,
  savingGrowthPct: () => 'How much your contributions rise each year, on top of inflation',
  retirementTaxPct: () => "The average rate on each account's taxed share",
  stockSharePct: stockHelp,
};

/**
 * The fields, by the name that each is stored under. Each is an entry rule with its lever's `mode`,
 * a `scale`, a `unit`, and `help` as a function of the preview. One that `isOptional` sits under
 * "More", and is stored only while it differs from its default. One that `hasOdds` shows the share
 * that lasted. One that `needsWork` is left out for someone who has stopped.
 */
export function assumptionFields(format, profile, today, hasSavings) {
  const { birthDate, annualSpending, stoppedOn } = profile;
  const rate = (mode, label, step) => ({
    mode,
    ...percentRule(format, label, LEVERS[mode].limit, FOR_MORE[mode]),
    scale: scaleOver(LEVERS[mode].limit, step),
    unit: '%',
    help: ({ plan }) => RATE_HELP[mode](plan, format),
  });
  const ages = coastAgeLimit(birthDate, today);

  const rows = [
    rate('returnPct', 'Annual return', 0.25),
    rate('inflationPct', 'Inflation', 0.1),
    { ...rate('withdrawalRatePct', 'Withdrawal rate', 0.1), hasOdds: hasSavings },
    {
      mode: 'spending',
      ...spendingRule(format, 'Retirement spending'),
      scale: spendingScale(annualSpending),
      // Someone who has stopped has no second spending to go back to.
      hasNoDefault: Boolean(stoppedOn),
      help({ plan, projection }) {
        if (stoppedOn) return 'Everything you spend in a year';
        return plan.assumptions.retirementSpending === null
          ? 'Follows your current spending'
          : `A year, in ${moneyWords(projection)}. You now spend ${format.money(annualSpending)}`;
      },
    },
    {
      mode: 'coastAge',
      needsWork: true,
      ...ageRule(format, 'Coast retirement age', ages),
      scale: scaleOver(ages, 1),
      isFixed: completedYears(birthDate, today) >= ages.max,
      help: (preview) =>
        hasSavings
          ? coastHelp(preview, today)
          : 'Coast is when you could stop saving and still get there by this age',
    },
    { ...rate('savingGrowthPct', 'Saving growth', 0.25), isOptional: true, needsWork: true },
    { ...rate('retirementTaxPct', 'Tax in retirement', 1), isOptional: true },
    { ...rate('stockSharePct', 'Stock share', 5), isOptional: true, hasOdds: hasSavings },
  ];
  return Object.fromEntries(
    rows
      .filter(({ needsWork }) => !(needsWork && stoppedOn))
      .map((row) => [LEVERS[row.mode].field, row]),
  );
}
