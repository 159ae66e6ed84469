// The cards below the dial. They do no work while it moves.
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { SHORT_DISCLAIMER } from '@/shared/constants/wording';
import { useFirstFrameDone } from '@/shared/hooks/useFirstFrameDone';
import { useLook } from '@/shared/hooks/useLook';
import OddsCard from '../odds/OddsCard';
import GoalAgeCard from './GoalAgeCard';
import MoversCard from './MoversCard';

const BREAKDOWN = "Year by year, and how it's worked out";

function Insights({ onTry }) {
  const navigation = useNavigation();
  const { colors } = useLook();
  if (!useFirstFrameDone()) return null;

  return (
    <>
      <OddsCard />
      <MoversCard onTry={onTry} />
      <GoalAgeCard onTry={onTry} />
      <Card label={BREAKDOWN} onPress={() => navigation.navigate('Breakdown')} style={styles.link}>
        <AppText variant="label" style={styles.words}>
          {BREAKDOWN}
        </AppText>
        <ChevronRight size={18} color={colors.text} />
      </Card>
      <AppText variant="caption" tone="muted" center>
        {SHORT_DISCLAIMER}
      </AppText>
    </>
  );
}

export default memo(Insights);

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
