// The assumptions as fields: each one's lever, entry rule, slider and line of help.
import { completedYears } from '@/engine/calendar';
import { LEVERS } from '@/engine/levers';
import { coastAgeLimit } from '@/engine/limits';
import { isPastCoastAge, yearlyGrowthOf } from '@/engine/model';
import { NOT_REACHED } from '@/shared/constants/wording';
import { ageRule, percentRule, spendingRule } from '@/shared/forms/rules/entryRules';
import { longMonth } from '@/shared/utils/timeFormat';
import { scaleOver, spendingScale } from './sliderScales';

function coastHelp({ plan, projection }, today) {
  const { coastMonthIndex, coastDate, fiMonthIndex } = projection;
  if (isPastCoastAge(plan, today))
    return 'That age is behind you, so Coast comes with the full target';
  if (coastMonthIndex === null) return `Coast, when growth alone is enough, is ${NOT_REACHED}`;
  const when = coastMonthIndex === 0 ? 'today' : longMonth(coastDate);
  return coastMonthIndex === fiMonthIndex
    ? `Coast comes ${coastMonthIndex === 0 ? '' : 'in '}${when}, with the full target`
    : `Coast: from ${when}, growth alone gets you there by ${plan.assumptions.coastAge}`;
}

/**
 * The fields, by the name that each is stored under. Each is an entry rule with its lever's `mode`,
 * a `scale`, a `unit`, and `help` as a function of the preview.
 */
export function assumptionFields(format, { birthDate, annualSpending }, today, hasSavings) {
  const rate = (mode, label, step, help) => ({
    mode,
    ...percentRule(format, label, LEVERS[mode].limit),
    scale: scaleOver(LEVERS[mode].limit, step),
    unit: '%',
    help,
  });
  const ages = coastAgeLimit(birthDate, today);

  const rows = [
    rate('returnPct', 'Annual return', 0.25, ({ plan: { assumptions } }) => {
      const growth = yearlyGrowthOf(assumptions.nominalReturnPct, assumptions.inflationPct);
      return `Average growth, before inflation\n${format.percent((growth - 1) * 100, 2)} after inflation`;
    }),
    rate('inflationPct', 'Inflation', 0.1, () => 'Saving and spending rise with it'),
    rate(
      'withdrawalRatePct',
      'Withdrawal rate',
      0.1,
      ({ plan }) =>
        `What you draw each year\nTarget is ${format.number(100 / plan.assumptions.withdrawalRatePct, 1)} × spending`,
    ),
    {
      mode: 'spending',
      ...spendingRule(format, 'Retirement spending'),
      scale: spendingScale(annualSpending),
      help: ({ plan }) =>
        plan.assumptions.retirementSpending === null
          ? 'Follows your current spending'
          : `A year, in today's money. You now spend ${format.money(annualSpending)}`,
    },
    {
      mode: 'coastAge',
      ...ageRule(format, 'Coast retirement age', ages),
      scale: scaleOver(ages, 1),
      isFixed: completedYears(birthDate, today) >= ages.max,
      help: (preview) =>
        hasSavings
          ? coastHelp(preview, today)
          : 'Coast is when growth alone would get you there by this age',
    },
  ];
  return Object.fromEntries(rows.map((row) => [LEVERS[row.mode].field, row]));
}
