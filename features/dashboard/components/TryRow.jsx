// A row that puts its value on the dial when tapped, if the dial's range holds it.
import { dialScale } from '../../../engine/dial';
import { isWithin } from '../../../engine/limits';
import ValueRow from '../../../shared/components/ValueRow';
import { usePlan } from '../../../store/selectors';

export default function TryRow({ dial, onTry, ...row }) {
  const fits = isWithin(dial.value, dialScale(usePlan(), dial.mode));
  return (
    <ValueRow {...row} hint="Shows it on the dial" onPress={fits ? () => onTry(dial) : undefined} />
  );
}
