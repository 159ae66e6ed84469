// A menu button, or Back with `onBack`; a centred title; and an optional action.
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/shared/components/buttons/IconButton';
import AppText from '@/shared/components/text/AppText';
import Figure from '@/shared/components/text/Figure';
import { PAGE_COLUMN, SPACE, TOUCH_SIZE } from '@/shared/constants/theme';
import { SAVED_PLAN_NOTE } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { useSwipeBack } from './SwipeBackView';

function MenuButton() {
  const navigation = useNavigation();
  return <IconButton label="Open menu" icon={Menu} onPress={() => navigation.openDrawer()} />;
}

/** The props that make a Figure, or a LiveFigure, the header's title. */
export const useTitleProps = () => ({
  variant: 'title',
  role: 'heading',
  width: useLook().pageWidth - 2 * TOUCH_SIZE,
});

/**
 * `title` and `note` are strings, or elements to put in their place. `action` is IconButton props.
 * A screen that `omitsPreview` shows the saved plan while the dial previews another, and says so.
 */
export default function PageHeader({ title, omitsPreview, onBack, action, ...props }) {
  const note = omitsPreview ? SAVED_PLAN_NOTE : props.note;
  const titleProps = useTitleProps();
  const { lineOf } = useLook();
  // An enlarged title pushes the note down. Its room is always kept, so that nothing moves when it comes.
  const paddingBottom = Math.max(SPACE.sm, lineOf('tab') + (lineOf('title') - TOUCH_SIZE) / 2);
  useSwipeBack(onBack);
  return (
    <View style={[styles.header, { paddingBottom }]}>
      {onBack ? <IconButton label="Back" icon={ArrowLeft} onPress={onBack} /> : <MenuButton />}
      <View style={styles.middle}>
        {typeof title !== 'string' ? (
          title
        ) : (
          <Figure {...titleProps} center>
            {title}
          </Figure>
        )}
        {note && (
          <View style={styles.note}>
            {isValidElement(note) ? (
              note
            ) : (
              <AppText variant="tab" tone="accent" center>
                {note}
              </AppText>
            )}
          </View>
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
