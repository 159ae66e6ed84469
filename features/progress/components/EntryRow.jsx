// One month of the history, which can be deleted after a question.
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/shared/components/buttons/IconButton';
import Card from '@/shared/components/cards/Card';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import { SPACE, TOUCH_SIZE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { ask } from '@/shared/services/questions';
import { longMonth } from '@/shared/utils/timeFormat';
import { removeEntry } from '@/store/edits';
import { save } from '@/store/planStore';
import { useFormat, useHasStopped } from '@/store/selectors';
import { dateLine, entryNote, shareText } from '../services/progressWords';

/** `before` is the entry before this one, if there is one. */
function EntryRow({ entry, before }) {
  const format = useFormat();
  const { cardWidth, isCramped } = useLook();
  const month = longMonth(entry.day);
  const total = entry.hasEstimates ? format.wholeMoney(entry.total) : format.money(entry.total);
  const [share, date] = [shareText(entry, format), dateLine(entry, before)];
  const note = entryNote(entry, format);
  const hasDate = !useHasStopped();
  const spokenDate = hasDate ? `, ${share}. ${date.spoken ?? date.text}` : '';

  async function askToDelete() {
    const isConfirmed = await ask({
      icon: Trash,
      title: 'Delete this check-in?',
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
        aria-label={`${month}: ${total}${spokenDate}${note && `. ${note}`}`}
        style={!isCramped && styles.words}
      >
        <WrapRow>
          <AppText variant="label">{month}</AppText>
          <Figure variant="label" width={cardWidth - (isCramped ? 0 : TOUCH_SIZE)}>
            {total}
          </Figure>
        </WrapRow>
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
      <IconButton
        label={`Delete ${month}`}
        icon={Trash}
        tone="muted"
        onPress={askToDelete}
        style={styles.delete}
      />
    </Card>
  );
}

export default memo(EntryRow);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.mid },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  words: { flex: 1, gap: 2 },
  detail: { maxWidth: '100%' },
  delete: { borderWidth: 0, marginLeft: 'auto' },
});
