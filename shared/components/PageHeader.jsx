// A menu button, or Back with `onBack`; a centred title; and an optional action.
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_SIZE } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { PAGE_COLUMN } from '../hooks/useScrollProps';
import Figure from './Figure';
import IconButton from './IconButton';

// The Dashboard's title can change on every dial step.
const MenuButton = memo(function MenuButton() {
  const navigation = useNavigation();
  return <IconButton label="Open menu" icon={Menu} onPress={() => navigation.openDrawer()} />;
});

/** `action` is IconButton props. */
export default function PageHeader({ title, onBack, action }) {
  const { pageWidth } = useLook();
  return (
    <View style={styles.header}>
      {onBack ? <IconButton label="Back" icon={ArrowLeft} onPress={onBack} /> : <MenuButton />}
      <Figure
        variant="title"
        role="heading"
        width={pageWidth - 2 * TOUCH_SIZE}
        center
        style={styles.title}
      >
        {title}
      </Figure>
      {action ? <IconButton {...action} /> : <View style={styles.blank} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...PAGE_COLUMN, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
  title: { flex: 1 },
  blank: { width: TOUCH_SIZE },
});
