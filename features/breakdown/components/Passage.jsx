// A named paragraph of a card, under a rule.
import { StyleSheet } from 'react-native';
import TitledText from '@/shared/components/text/TitledText';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

export default function Passage({ name, text }) {
  const { colors } = useLook();
  const style = [styles.passage, { borderColor: colors.border }];
  return <TitledText accessible title={name} text={text} style={style} />;
}

const styles = StyleSheet.create({
  passage: { paddingVertical: SPACE.mid, borderTopWidth: 1 },
});
