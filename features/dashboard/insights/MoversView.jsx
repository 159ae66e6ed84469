// What moves my date: a few small changes, and the shift that each gives.
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { StyleSheet, View } from 'react-native';
import { dateMovers, taxMovers } from '@/engine';
import ValueRow from '@/shared/components/cards/ValueRow';
import HelpText from '@/shared/components/text/HelpText';
import { SPACE, STALE_OPACITY } from '@/shared/constants/theme';
import { describeShift } from '@/shared/utils/resultWords';
import { setLever } from '@/store/edits';
import { resetDial } from '@/store/planStore';
import { dialPreview, savedPreview } from '@/store/preview';
import { useFormat } from '@/store/selectors';
import { TRY_HINT, whereToSave } from './goalWords';
import { OFFER_HINT, offerChange } from './offerChange';
import { useSavedWork } from './useSavedWork';

const CHANGES = {
  extraMonthly: (format, { change, projection }) =>
    `Save ${format.money(change)} more a month${whereToSave(projection, projection.fiMonthIndex)}`,
  returnPct(format, { change }) {
    const points = Math.abs(change);
    return `Get a return ${format.number(points)} ${points === 1 ? 'point' : 'points'} ${change > 0 ? 'higher' : 'lower'}`;
  },
  spending: (format, { change }) => `Spend ${format.money(-change)} less in retirement`,
  withdrawalRatePct: (format, { dial }) => `Withdraw a safer ${format.percent(dial.value)} a year`,
  retirementTaxPct: (format, { dial }) =>
    `Allow for ${format.percent(dial.value)} tax in retirement`,
};

/** What stands in place of the rows, if none of them would change anything. */
const UNMOVED = {
  same: 'For now, small changes leave your date where it is.',
  kept: 'For now, small changes leave you with enough.',
  never: "For now, small changes aren't enough on their own to give you a date.",
};

/** Each is measured by the very preview that trying it shows. */
function* moversOf(state) {
  const { plan, today } = state;
  const movers = [];
  const saved = savedPreview(plan, today).projection;
  const nudges = dateMovers(saved.plan, saved);
  for (const mover of [...nudges, ...taxMovers(plan)]) {
    yield;
    const { projection, shift } = dialPreview(state, mover.dial);
    movers.push({ ...mover, projection, shift });
  }
  return { movers };
}

export default function MoversView({ onTry }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { found, isStale } = useSavedWork(moversOf);
  const movers = found?.movers ?? [];
  const moving = movers.filter(({ shift }) => !(shift.kind in UNMOVED));

  // The dial has no withdrawal rate. "Will it last?" tries one, but on top of any preview on the dial.
  function tryRate({ dial }) {
    resetDial();
    navigation.navigate('Odds', { view: 'markets', rate: dial.value });
  }

  const offerTax = ({ dial, projection }) =>
    offerChange(setLever(dial), projection, {
      icon: Landmark,
      title: `Allow for ${format.percent(dial.value)} tax?`,
      change:
        "You have pre-tax money, and your plan takes no tax from it. This rate would fall on each account's taxed share.",
      caveat: 'The rate is only a guess: set your own under More, in Assumptions.',
    });
  const offDial = {
    withdrawalRatePct: ['Tries it in past markets', tryRate],
    retirementTaxPct: [OFFER_HINT, offerTax],
  };

  return (
    <View style={isStale && styles.stale}>
      {moving.map((mover, place) => {
        const { dial, shift } = mover;
        const { text: value, spoken, tone } = describeShift(shift);
        const text = CHANGES[dial.mode](format, mover);
        const [hint, take] = offDial[dial.mode] ?? [TRY_HINT, () => onTry(dial)];
        const row = { text, value, tone, hint, label: `${text}: ${spoken}` };
        return <ValueRow key={place} {...row} onPress={!isStale && (() => take(mover))} />;
      })}
      {moving.length === 0 && movers.length > 0 && (
        <HelpText style={styles.rest}>{UNMOVED[movers[0].shift.kind]}</HelpText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: STALE_OPACITY },
  rest: { marginTop: SPACE.xs, marginBottom: SPACE.mid },
});
