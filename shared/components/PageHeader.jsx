// A menu button, or Back with `onBack`; a centred title; and an optional action.
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_SIZE } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { PAGE_COLUMN } from '../hooks/useScrollProps';
import AppText from './AppText';
import Figure from './Figure';
import IconButton from './IconButton';
import { useSwipeBack } from './SwipeBackView';

// The Dashboard's title can change on every dial step.
const MenuButton = memo(function MenuButton() {
  const navigation = useNavigation();
  return <IconButton label="Open menu" icon={Menu} onPress={() => navigation.openDrawer()} />;
});

/** `action` is IconButton props. */
export default function PageHeader({ title, note, testID, onBack, action }) {
  const { pageWidth } = useLook();
  useSwipeBack(onBack);
  return (
    <View style={styles.header}>
      {onBack ? <IconButton label="Back" icon={ArrowLeft} onPress={onBack} /> : <MenuButton />}
      <View style={styles.middle}>
        <Figure
          testID={testID}
          variant="title"
          role="heading"
          width={pageWidth - 2 * TOUCH_SIZE}
          center
        >
          {title}
        </Figure>
        {note && (
          <AppText variant="tab" tone="accent" center style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
      {action ? <IconButton {...action} /> : <View style={styles.blank} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...PAGE_COLUMN, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
  middle: { flex: 1 },
  note: { position: 'absolute', top: '100%', left: 0, right: 0, marginTop: -2 },
  blank: { width: TOUCH_SIZE },
});
