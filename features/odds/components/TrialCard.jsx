// What a withdrawal rate that is being tried does to the plan, with Reset and Apply.
import { StyleSheet } from 'react-native';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { useFormat } from '@/store/selectors';
import { trialSentence } from '../services/oddsWords';

export default function TrialCard({ trial }) {
  const format = useFormat();
  return (
    <Card style={styles.card}>
      <AppText testID="trial" variant="small">
        {trialSentence(trial, format)}
      </AppText>
      <ButtonPair
        first={{ label: 'Reset', onPress: trial.reset }}
        second={{ label: 'Apply', onPress: trial.apply }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.mid } });
