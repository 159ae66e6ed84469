// Asks whether cash accounts from 1.0 should stop counting as invested. Either answer ends the offer.
import { StyleSheet } from 'react-native';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { shieldTaps } from '@/shared/services/tapShield';
import { decideCash } from '@/store/edits';
import { useDraftResult } from '@/store/useDraftResult';

export default function CashOffer({ accounts }) {
  const { save, resultOf } = useDraftResult(decideCash);
  const isOne = accounts.length === 1;
  const subject = isOne ? `“${accounts[0].name}”` : `${accounts.length} accounts`;
  // The rows move up under the finger as the offer goes.
  const answer = async (isCash) => (await save(isCash)) && shieldTaps();

  return (
    <Card testID="cash-offer" style={styles.card}>
      <AppText variant="strong">{`Count ${subject} as cash?`}</AppText>
      <AppText variant="small" tone="muted">
        {isOne
          ? 'Your plan grows it like an investment, but cash only keeps pace with inflation.'
          : 'Your plan grows these cash accounts like investments, but cash only keeps pace with inflation. To change just one, open it.'}
      </AppText>
      <AppText variant="label" style={styles.effect}>
        {`Your date with this:\n${resultOf(true).text}`}
      </AppText>
      <ButtonPair
        first={{ label: 'Keep invested', onPress: () => answer(false) }}
        second={{ label: 'Count as cash', onPress: () => answer(true) }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs }, effect: { marginBottom: SPACE.sm } });
