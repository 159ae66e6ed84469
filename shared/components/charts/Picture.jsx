// A chart as one image to a screen reader, which is given its `label`.
import { View } from 'react-native';
import { aloud } from '../../utils/numberFormat';

export default function Picture({ label, ...props }) {
  return <View accessible role="img" aria-label={aloud(label)} {...props} />;
}
