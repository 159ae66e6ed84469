// A row that puts its value, if it has one, on the dial when tapped.
import ValueRow from '@/shared/components/cards/ValueRow';

export default function TryRow({ dial, onTry, ...row }) {
  const onPress = dial.value === null ? undefined : () => onTry(dial);
  return <ValueRow {...row} hint="Shows it on the dial" onPress={onPress} />;
}
