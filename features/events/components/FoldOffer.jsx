// Offers to move an event that time has reached into the plan's own figures.
import { StyleSheet } from 'react-native';
import { foldedIn, isDueToFold, kindOf } from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import HelpText from '@/shared/components/text/HelpText';
import { SPACE } from '@/shared/constants/theme';
import { quotedName } from '@/shared/constants/wording';
import { tellSuccess } from '@/shared/services/messages';
import { describeShift } from '@/shared/utils/resultWords';
import { foldEvent, removeEvent } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { previewOf } from '@/store/preview';
import { useFormat } from '@/store/selectors';
import { foldText } from '../services/eventWords';

async function settle(edit) {
  if (await save(edit)) tellSuccess('Your plan is up to date');
}

function offerFor(event, state, format) {
  const { plan } = state;
  // Folding it into older balances would count it for months before it began.
  if (!isDueToFold(event, plan.profile, plan.startDay)) {
    const text = 'Enter fresh balances, and then it can become part of your own figures.';
    return { text, action: { label: 'Update balances', to: 'Balances' } };
  }

  const stays = { text: 'It is counted here, so leave it out of your other figures.' };
  const parts = foldedIn(plan, event);
  if (!parts) return stays;
  const { shift } = previewOf(state, foldEvent(event.id));
  const isSame = ['same', 'kept', 'never'].includes(shift.kind);
  // What it takes from locked or growing contributions would not go back to them when it ends.
  if (!isSame && event.untilAge !== null) return stays;

  const outcome = isSame ? 'Your date stays the same.' : `Your date: ${describeShift(shift).text}.`;
  return {
    text: `${foldText(event, plan.profile, parts.profile, format)} ${outcome}`,
    action: { label: 'Update my plan', onPress: () => settle(foldEvent(event.id)) },
    mayBeDone: event.untilAge === null,
  };
}

export default function FoldOffer({ event }) {
  const { text, action, mayBeDone } = offerFor(event, usePlanStore(), useFormat());
  return (
    <Card gap={SPACE.sm}>
      <AppText variant="strong">{`${quotedName(event.name)} has ${kindOf(event).isLoan ? 'ended' : 'begun'}`}</AppText>
      <HelpText>{text}</HelpText>
      {action && <ActionButton {...action} />}
      {mayBeDone && (
        <LinkButton
          title="My figures already allow for it"
          onPress={() => settle(removeEvent(event.id))}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'center', marginVertical: -SPACE.sm } });
