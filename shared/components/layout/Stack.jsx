// A column of things, with a gap between them.
import { View } from 'react-native';
import { SPACE } from '@/shared/constants/theme';

export default function Stack({ gap = SPACE.sm, style, ...props }) {
  return <View style={[{ gap }, style]} {...props} />;
}
