// The five assumptions as fields: each one's entry rule, slider and line of help.
import { completedYears } from '../../../engine/calendar';
import { coastAgeLimit, LIMITS } from '../../../engine/limits';
import { isPastCoastAge, yearlyGrowthOf } from '../../../engine/model';
import { NOT_REACHED } from '../../../shared/constants/wording';
import { ageRule, percentRule, spendingRule } from '../../../shared/utils/entryRules';
import { longMonth } from '../../../shared/utils/timeFormat';
import { scaleOver, spendingScale } from './sliderScales';

function coastHelp({ plan, assumptions, projection }, today) {
  const { coastMonthIndex, coastDate, fiMonthIndex } = projection;
  if (isPastCoastAge({ ...plan, assumptions }, today))
    return 'That age is behind you, so Coast comes with the full target';
  if (coastMonthIndex === null) return `Coast, when growth alone is enough, is ${NOT_REACHED}`;
  const when = coastMonthIndex === 0 ? 'today' : longMonth(coastDate);
  return coastMonthIndex === fiMonthIndex
    ? `Coast comes ${coastMonthIndex === 0 ? '' : 'in '}${when}, with the full target`
    : `Coast: from ${when}, growth alone gets you there by ${assumptions.coastAge}`;
}

/** Each is an entry rule, with a `scale`, a `unit`, and `help` as a function of the draft. */
export function assumptionFields(format, { birthDate, annualSpending }, today, hasSavings) {
  const rate = (name, label, step, help) => ({
    ...percentRule(format, label, LIMITS[name]),
    scale: scaleOver(LIMITS[name], step),
    unit: '%',
    help,
  });
  const ages = coastAgeLimit(birthDate, today);

  return {
    nominalReturnPct: rate('nominalReturnPct', 'Annual return', 0.25, ({ assumptions }) => {
      const growth = yearlyGrowthOf(assumptions.nominalReturnPct, assumptions.inflationPct);
      return `Average growth, before inflation\n${format.percent((growth - 1) * 100, 2)} after inflation`;
    }),
    inflationPct: rate('inflationPct', 'Inflation', 0.1, () => 'Saving and spending rise with it'),
    withdrawalRatePct: rate(
      'withdrawalRatePct',
      'Withdrawal rate',
      0.1,
      ({ assumptions }) =>
        `What you draw each year\nTarget is ${format.number(100 / assumptions.withdrawalRatePct, 1)} × spending`,
    ),
    retirementSpending: {
      ...spendingRule(format, 'Retirement spending'),
      scale: spendingScale(annualSpending),
      help: ({ assumptions }) =>
        assumptions.retirementSpending === null
          ? 'Follows your current spending'
          : `A year, in today's money. You now spend ${format.money(annualSpending)}`,
    },
    coastAge: {
      ...ageRule(format, 'Coast retirement age', ages),
      scale: scaleOver(ages, 1),
      isFixed: completedYears(birthDate, today) >= ages.max,
      help: (draft) =>
        hasSavings
          ? coastHelp(draft, today)
          : 'Coast is when growth alone would get you there by this age',
    },
  };
}
