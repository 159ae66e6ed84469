// The scrolling body of a page that has fields.
import { ScrollView } from 'react-native';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import { SPACE } from '@/shared/constants/theme';
import { useFieldReveal } from './useFieldReveal';

export default function FormScroll({ hasBar, gap = SPACE.md, ...props }) {
  return <ScrollView {...useScrollProps({ hasBar, gap })} {...useFieldReveal()} {...props} />;
}
