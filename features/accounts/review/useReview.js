// The engine's review as fields that join a form: an answer for each one-off, and each figure to correct.
import { useMemo, useState } from 'react';
import { quotedName } from '@/shared/constants/wording';
import { amountRule, choiceRule, spendingRule } from '@/shared/forms/rules/entryRules';
import { useFormat, useHasStopped } from '@/store/selectors';
import { figureLabel } from './reviewWords';

// Not by position: a new month or another browser tab can change an open review, and an answer must stay
// with its question. react-hook-form reads a dot or a bracket in a name as a path, so those are spelt out.
const plain = (id) => id.replace(/[^a-z\d]/gi, (mark) => `_${mark.charCodeAt(0)}_`);
export const oneOffField = ({ id }) => `oneOff${plain(id)}`;
export const balanceField = ({ id }) => `balance${plain(id)}`;
export const figureField = ({ key }) => `figure${plain(key)}`;

// Either guess could move the date by years, so there is no default.
const happenedRule = (event) => ({
  ...choiceRule(quotedName(event.name)),
  read: (value) =>
    value === undefined ? { error: 'Choose “It happened” or “Not yet”' } : { value },
});

/** `rules` and `saved` go to `useEntryForm`, and `answersOf` takes that form's values. */
export function useReview(review) {
  const format = useFormat();
  const hasStopped = useHasStopped();
  const [keepsUp, setKeepsUp] = useState(true);

  return useMemo(() => {
    const [oneOffRules, figureRules, saved] = [{}, {}, {}];
    for (const event of review.oneOffs) oneOffRules[oneOffField(event)] = happenedRule(event);
    const figures = review.prices?.figures ?? [];
    for (const figure of figures) {
      const rule = figure.field.endsWith('Spending') ? spendingRule : amountRule;
      figureRules[figureField(figure)] = rule(format, figureLabel(figure, hasStopped));
      saved[figureField(figure)] = keepsUp ? figure.raised : figure.value;
    }

    function answersOf(values) {
      const notYet = review.oneOffs
        .filter((event) => values[oneOffField(event)] === false)
        .map(({ id }) => id);
      const corrected = figures
        .filter((figure) => values[figureField(figure)] !== saved[figureField(figure)])
        .map((figure) => [figure.key, values[figureField(figure)]]);
      return {
        ...(review.oneOffs.length > 0 && { notYet }),
        ...(review.prices && { prices: { keepsUp, corrected: Object.fromEntries(corrected) } }),
      };
    }
    return { ...review, figures, oneOffRules, figureRules, saved, keepsUp, setKeepsUp, answersOf };
  }, [format, hasStopped, keepsUp, review]);
}
