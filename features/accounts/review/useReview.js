// The engine's review as fields that join a form: an answer for each one-off, and each figure to correct.
import { useMemo, useState } from 'react';
import { answeredValue } from '@/engine';
import { quotedName } from '@/shared/constants/wording';
import { amountRule, choiceRule, spendingRule } from '@/shared/forms/rules/entryRules';
import { useFormat } from '@/store/selectors';
import { figureLabel } from './reviewWords';

const NOTHING = { oneOffs: [], lasting: [], figures: [], prices: null };

// By position, since react-hook-form reads a dot or a bracket in a name as a path.
export const oneOffField = (index) => `oneOff${index}`;
export const figureField = (index) => `figure${index}`;

// Either guess could move the date by years, so there is no default.
const happenedRule = (event) => ({
  ...choiceRule(quotedName(event.name)),
  read: (value) =>
    value === undefined ? { error: 'Choose “It happened” or “Not yet”' } : { value },
});

/** `rules` and `saved` go to `useEntryForm`, and `answersOf` takes that form's values. */
export function useReview(found) {
  const format = useFormat();
  const [keepsUp, setKeepsUp] = useState(true);
  const review = found ?? NOTHING;

  return useMemo(() => {
    const [oneOffRules, figureRules, saved] = [{}, {}, {}];
    review.oneOffs.forEach(
      (event, index) => (oneOffRules[oneOffField(index)] = happenedRule(event)),
    );
    review.figures.forEach((figure, index) => {
      const rule = figure.field.endsWith('Spending') ? spendingRule : amountRule;
      figureRules[figureField(index)] = rule(format, figureLabel(figure));
      saved[figureField(index)] = answeredValue(figure, { keepsUp });
    });

    const answersOf = (values) => ({
      keepsUp,
      notYet: review.oneOffs
        .filter((_, index) => values[oneOffField(index)] === false)
        .map(({ id }) => id),
      corrected: Object.fromEntries(
        review.figures.map(({ key }, index) => [key, values[figureField(index)]]),
      ),
    });
    return { ...review, oneOffRules, figureRules, saved, keepsUp, setKeepsUp, answersOf };
  }, [format, keepsUp, review]);
}
