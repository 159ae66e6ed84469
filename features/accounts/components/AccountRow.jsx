// One account. A tap opens it, and a swipe to the left uncovers Delete.
import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Touchable from '@/shared/components/buttons/Touchable';
import AppText from '@/shared/components/text/AppText';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { deleteAccount } from '../services/deleteAccount';
import AccountCard from './AccountCard';

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];
const DELETE_WIDTH = 80;

/** `onSwipe` is given the ref of the row's swipeable as it starts to open. */
function AccountRow({ account, isStale, onOpen, onSwipe }) {
  const { colors } = useLook();
  const swipeable = useRef(null);
  // Delete exists only while uncovered, so that a keyboard or screen reader never lands on it unseen.
  const [isSwiped, setSwiped] = useState(false);
  const uncover = useCallback(() => {
    setSwiped(true);
    onSwipe(swipeable);
  }, [onSwipe]);
  const cover = useCallback(() => setSwiped(false), []);

  function askToDelete() {
    swipeable.current.close();
    deleteAccount(account);
  }

  const renderDelete = () => (
    <View style={styles.slot}>
      {isSwiped && (
        <Touchable
          label="Delete"
          onPress={askToDelete}
          style={[styles.delete, { backgroundColor: colors.dangerFill }]}
        >
          <Trash size={20} color={colors.onFill} />
          <AppText variant="tab" tone="onFill">
            Delete
          </AppText>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDelete}
      onSwipeableOpenStartDrag={uncover}
      onSwipeableWillOpen={uncover}
      onSwipeableClose={cover}
      containerStyle={styles.row}
    >
      <AccountCard
        account={account}
        isStale={isStale}
        // A swipe with a mouse ends in a press.
        onPress={() => !isSwiped && onOpen(account)}
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={askToDelete}
      />
    </Swipeable>
  );
}

export default memo(AccountRow);

const styles = StyleSheet.create({
  row: { overflow: 'visible' },
  slot: { width: DELETE_WIDTH + SPACE.sm, paddingLeft: SPACE.sm },
  delete: { flex: 1, alignItems: 'center', gap: SPACE.xs, borderRadius: RADIUS.card },
});
