// The scrolling body of a page that has fields.
import { ScrollView } from 'react-native';
import { SPACE } from '../constants/theme';
import { useFieldReveal } from '../hooks/useFieldReveal';
import { useScrollProps } from '../hooks/useScrollProps';

export default function FormScroll({ hasBar, gap = SPACE.md, ...props }) {
  return <ScrollView {...useScrollProps({ hasBar, gap })} {...useFieldReveal()} {...props} />;
}
