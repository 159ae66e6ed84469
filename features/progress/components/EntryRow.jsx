// One month of the history, which can be deleted after a question.
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCheckIn } from '@/engine';
import IconButton from '@/shared/components/buttons/IconButton';
import Card from '@/shared/components/cards/Card';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import { SPACE, TOUCH_SIZE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { ask } from '@/shared/services/questions';
import { aloud } from '@/shared/utils/numberFormat';
import { longMonth } from '@/shared/utils/timeFormat';
import { removeEntry } from '@/store/edits';
import { save } from '@/store/planStore';
import { useFormat, useHasStopped } from '@/store/selectors';
import { dateLine, entryNote, shareText } from '../services/progressWords';

/** `before` is the check-in before this one, if there is one. A month with a total only can be corrected. */
function EntryRow({ entry, before }) {
  const format = useFormat();
  const { cardWidth, isCramped } = useLook();
  const month = longMonth(entry.day);
  const total = entry.hasEstimates ? format.wholeMoney(entry.total) : format.money(entry.total);
  const note = entryNote(entry, format);
  const isTotalOnly = !isCheckIn(entry);
  const hasDate = !useHasStopped() && !isTotalOnly;
  const [share, date] = hasDate ? [shareText(entry, format), dateLine(entry, before)] : [];
  const spokenDate = hasDate ? `, ${share}. ${date.spoken ?? date.text}` : '';
  // Beside two buttons, a month and its total would fit one line in some rows and not in others.
  const Top = isTotalOnly ? View : WrapRow;

  async function askToDelete() {
    const isConfirmed = await ask({
      icon: Trash,
      title: isTotalOnly ? 'Delete this month?' : 'Delete this check-in?',
      text: `The ${total} of ${month} leaves your history. Your accounts stay as they are. This cannot be undone.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) save(removeEntry(entry.day));
  }

  return (
    <Card style={[styles.card, !isCramped && styles.row]}>
      <View
        testID={`entry-${entry.day.slice(0, 7)}`}
        accessible
        role="group"
        aria-label={aloud(`${month}: ${total}${spokenDate}${note && `. ${note}`}`)}
        style={!isCramped && styles.words}
      >
        <Top>
          <AppText variant={isTotalOnly ? 'small' : 'label'}>{month}</AppText>
          <Figure
            variant="label"
            width={cardWidth - (isCramped ? 0 : TOUCH_SIZE * (isTotalOnly ? 2 : 1))}
          >
            {total}
          </Figure>
        </Top>
        {hasDate && (
          <WrapRow>
            <Caption tone={date.tone} style={styles.detail}>
              {date.text}
            </Caption>
            <Caption style={styles.detail}>{share}</Caption>
          </WrapRow>
        )}
        {note !== '' && <Caption>{note}</Caption>}
      </View>
      <View style={styles.buttons}>
        {isTotalOnly && (
          <IconButton
            label={`Correct ${month}`}
            icon={Pencil}
            tone="muted"
            to={['MonthEdit', { day: entry.day }]}
            style={styles.button}
          />
        )}
        <IconButton
          label={`Delete ${month}`}
          icon={Trash}
          tone="muted"
          onPress={askToDelete}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

export default memo(EntryRow);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.mid },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  words: { flex: 1, gap: 2 },
  detail: { maxWidth: '100%' },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
  button: { borderWidth: 0 },
});
