// What moves your date: a few small changes, and the shift that each gives.
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { dateMovers, DIAL_MODES, project, shiftBetween } from '@/engine';
import Card from '@/shared/components/cards/Card';
import ValueRow from '@/shared/components/cards/ValueRow';
import HelpText from '@/shared/components/text/HelpText';
import { SPACE } from '@/shared/constants/theme';
import { describeShift } from '@/shared/utils/resultWords';
import { usePlanFromNow, useSavedPlan } from '@/store/selectors';
import { TRY_HINT, whereToSave } from './goalWords';
import SavedPlanNote from './SavedPlanNote';

const CHANGES = {
  extraMonthly: (format, { change, projection }) =>
    `Save ${format.money(change)} more a month${whereToSave(projection, projection.fiMonthIndex)}`,
  returnPct(format, { change }) {
    const points = Math.abs(change);
    return `Get a return ${format.number(points)} ${points === 1 ? 'point' : 'points'} ${change > 0 ? 'higher' : 'lower'}`;
  },
  spending: (format, { change }) => `Spend ${format.money(-change)} less in retirement`,
  withdrawalRatePct: (format, { dial }) => `Withdraw a safer ${format.percent(dial.value)} a year`,
};

// Rows that change nothing say little one by one, so three or more of them become a sentence.
const FEWEST_FOLDED = 3;
const UNMOVED = {
  same: (which) => `${which} small changes leave your date where it is.`,
  kept: (which) => `${which} small changes leave you with enough to stop.`,
  never: (which) =>
    `${which} small changes aren't enough to give you a date. See below for what would be.`,
};

export default function MoversCard({ onTry }) {
  const { projection: saved, format } = useSavedPlan();
  const plan = usePlanFromNow();
  const movers = useMemo(() => {
    // A saved date can have gone by, and then every change would seem to delay it.
    const unchanged = plan.startDay === saved.startDay ? saved : project(plan);
    return dateMovers(plan, saved).map((mover) => ({
      ...mover,
      shift: shiftBetween(unchanged, mover.projection),
    }));
  }, [plan, saved]);
  const unmoved = movers.filter(({ shift }) => shift.kind in UNMOVED);
  const folded = unmoved.length >= FEWEST_FOLDED ? unmoved : [];

  return (
    <Card testID="movers" title="What moves your date" endsInRow>
      <SavedPlanNote />
      {movers
        .filter((mover) => !folded.includes(mover))
        .map((mover) => {
          const { dial, shift } = mover;
          const { text: value, spoken, tone } = describeShift(shift);
          const text = CHANGES[dial.mode](format, mover);
          const action = DIAL_MODES.includes(dial.mode)
            ? { hint: TRY_HINT, onPress: () => onTry(dial) }
            : { hint: 'Opens Assumptions', to: 'Assumptions' };
          const row = { text, value, tone, label: `${text}: ${spoken}` };
          return <ValueRow key={text} {...row} {...action} />;
        })}
      {folded.length > 0 && (
        <HelpText style={styles.rest}>
          {UNMOVED[folded[0].shift.kind](folded.length < movers.length ? 'Other' : 'For now,')}
        </HelpText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rest: { marginBottom: SPACE.mid } });
