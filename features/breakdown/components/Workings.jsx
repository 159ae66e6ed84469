// The formulas with the user's own figures in them, and what the model leaves out.
import { StyleSheet } from 'react-native';
import Card from '@/shared/components/cards/Card';
import { SPACE } from '@/shared/constants/theme';
import { useFormat, usePlan, useSavedProjection, useToday } from '@/store/selectors';
import { leftOutOf, workingsOf } from '../services/passages';
import Passage from './Passage';
import TargetSum from './TargetSum';

const toPassage = ([name, text]) => <Passage key={name} name={name} text={text} />;

export default function Workings() {
  const facts = {
    plan: usePlan(),
    projection: useSavedProjection(),
    today: useToday(),
    format: useFormat(),
  };
  return (
    <>
      <Card testID="workings" title="How it's worked out" style={styles.card}>
        <TargetSum {...facts} />
        {workingsOf(facts).map(toPassage)}
      </Card>
      <Card title="What this leaves out" style={styles.card}>
        {leftOutOf(facts).map(toPassage)}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACE.xs } });
