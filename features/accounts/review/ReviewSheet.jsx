// The review that a Save brings up outside Update balances, which has it on the page.
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import Prompt from '@/shared/components/cards/Prompt';
import Sheet from '@/shared/components/layout/Sheet';
import { SPACE } from '@/shared/constants/theme';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { dropQuestion } from '@/shared/services/questions';
import { FigureCards, OneOffCards } from './ReviewCards';
import { useReview } from './useReview';

const TITLE = 'Since you last looked';

export default function ReviewSheet({ review: found, answer }) {
  const review = useReview(found);
  const rules = useMemo(() => ({ ...review.oneOffRules, ...review.figureRules }), [review]);
  const form = useEntryForm(rules, review.saved);
  const scroll = useRef(null);
  // The form focuses a refused figure. An unanswered one-off has nothing to focus, and is at the top.
  const showRefused = (name) => name in review.oneOffRules && scroll.current.scrollTo({ y: 0 });
  const submit = () => form.submit((values) => answer(review.answersOf(values)), null, showRefused);

  return (
    <Sheet
      label={TITLE}
      onClose={dropQuestion}
      scrollRef={scroll}
      footer={
        <ButtonPair
          first={{ label: 'Cancel', onPress: dropQuestion }}
          second={{ label: 'Save', onPress: submit }}
        />
      }
    >
      <Prompt title={TITLE} />
      <View style={styles.cards}>
        <OneOffCards form={form} review={review} />
        <FigureCards form={form} review={review} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.sm, marginHorizontal: -SPACE.sm } });
