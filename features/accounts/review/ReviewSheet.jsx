// The review that a Save brings up outside Update balances, which has it on the page.
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import Prompt from '@/shared/components/cards/Prompt';
import Sheet from '@/shared/components/layout/Sheet';
import HelpText from '@/shared/components/text/HelpText';
import { SPACE } from '@/shared/constants/theme';
import EntryField from '@/shared/forms/fields/EntryField';
import { accountAmountRule } from '@/shared/forms/rules/entryRules';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { dropQuestion } from '@/shared/services/questions';
import { useFormat, usePlan } from '@/store/selectors';
import { balanceHelp, OTHER_ROW, WHY_ALL } from '../services/checkInWords';
import { OneOffCards, PricesCard } from './ReviewCards';
import { useExpected } from './useExpected';
import { balanceField, useReview } from './useReview';

const MOVE_WORDS = {
  title: 'After the move',
  why: 'Enter what the other account holds now, so that this money is counted once.',
};
const USUAL_WORDS = { title: 'Since you last looked', why: WHY_ALL };

export default function ReviewSheet({ review: found, answer }) {
  const review = useReview(found);
  const format = useFormat();
  const { accounts } = usePlan();
  const needed = useMemo(
    () => [...accounts, OTHER_ROW].filter(({ id }) => found.neededIds.includes(id)),
    [accounts, found],
  );
  const rules = useMemo(() => {
    const balanceRules = needed.map((row) => [
      balanceField(row),
      accountAmountRule(format, row.name),
    ]);
    return { ...review.oneOffRules, ...Object.fromEntries(balanceRules), ...review.figureRules };
  }, [format, needed, review]);
  const form = useEntryForm(rules, review.saved);
  const { balances } = useExpected(form, review.oneOffs);
  const { title, why } = found.movedWith && needed.length === 1 ? MOVE_WORDS : USUAL_WORDS;
  const replyOf = (values) => ({
    answers: review.answersOf(values),
    balances: new Map(needed.map((row) => [row.id, values[balanceField(row)]])),
  });
  const scroll = useRef(null);
  // The form focuses a refused figure. An unanswered one-off has nothing to focus, and is at the top.
  const showRefused = (name) => name in review.oneOffRules && scroll.current.scrollTo({ y: 0 });
  const submit = () => form.submit((values) => answer(replyOf(values)), null, showRefused);

  return (
    <Sheet
      label={title}
      onClose={dropQuestion}
      scrollRef={scroll}
      footer={
        <ButtonPair
          first={{ label: 'Cancel', onPress: dropQuestion }}
          second={{ label: 'Save', onPress: submit }}
        />
      }
    >
      <Prompt title={title} />
      <View style={styles.cards}>
        <OneOffCards form={form} review={review} />
        {needed.length > 0 && (
          <View style={styles.balances}>
            <HelpText>{why}</HelpText>
            {needed.map((row, at) => (
              <EntryField
                key={row.id}
                form={form}
                name={balanceField(row)}
                next={needed[at + 1] && balanceField(needed[at + 1])}
                help={balanceHelp(
                  row,
                  row.id !== found.movedWith && { balances, happened: [] },
                  format,
                )}
              />
            ))}
          </View>
        )}
        <PricesCard form={form} review={review} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm, marginHorizontal: -SPACE.sm, marginTop: -SPACE.mid },
  balances: { gap: SPACE.md, padding: SPACE.sm },
});
