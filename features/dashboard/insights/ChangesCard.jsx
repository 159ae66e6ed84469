// What would change the date, in two views: small changes, and what it takes to stop by an age.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '@/shared/components/cards/Card';
import { SPACE } from '@/shared/constants/theme';
import Choices from '@/shared/forms/fields/Choices';
import GoalAgeView from './GoalAgeView';
import MoversView from './MoversView';
import SavedPlanNote from './SavedPlanNote';

const VIEWS = [
  { value: 'movers', label: 'What moves my date' },
  { value: 'goal', label: 'Get there by an age' },
];

export default function ChangesCard({ onTry }) {
  const [view, setView] = useState('movers');
  // Kept here, so that it outlasts a look at the other view.
  const [age, setAge] = useState(null);

  return (
    <Card testID={view} endsInRow style={styles.card}>
      <View style={styles.views}>
        <Choices segmented label="Changes to try" options={VIEWS} value={view} onChange={setView} />
      </View>
      <SavedPlanNote />
      {view === 'movers' ? (
        <MoversView onTry={onTry} />
      ) : (
        <GoalAgeView chosen={age} onChoose={setAge} onTry={onTry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.mid },
  // As wide as the dial's own choices, in the card above.
  views: { marginHorizontal: SPACE.mid - SPACE.md, marginBottom: SPACE.sm },
});
