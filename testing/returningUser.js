// Someone who uses the store over months and years under Jest's fake clock, and answers its questions.
import { expectedBalances, OTHER } from '../engine';
import { useQuestion } from '../shared/services/questions';
import { doubleCheck } from '../store/doubleCheck';
import { putAccount } from '../store/edits';
import { adoptPlan } from '../store/keptEdits';
import { previewOf, savedPreview } from '../store/preview';
import { NOW } from './plans';
import { checkInEdit, launchStore } from './stores';

jest.mock('lucide-react-native/icons/circle-question-mark', () => 'icon');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('../shared/services/messages', () => ({ tellProblem: jest.fn() }));

/** Launches on `NOW`. */
export async function returningUser(saved) {
  jest.useFakeTimers({ now: new Date(NOW) });
  let { state, storage } = await launchStore(saved, { doubleCheck });

  const user = {
    /** The title of each question of the last save, or the review that it showed. */
    asked: [],
    state: () => state(),
    plan: () => state().plan,
    projection: () => savedPreview(state().plan, state().today).projection,
    date: () => user.projection().fiDate,
    keptDate: (id) => previewOf(state(), adoptPlan(id)).projection.fiDate,
    standing: () => state().plan.profile.books.standing,
    /** The figure that a check-in shows beside an account. */
    expected: (id) => Math.max(0, Math.round(expectedBalances(state().plan, state().today)[id])),

    /** Launches again on a day, at a local time. */
    async comeBackOn(day, time = '12:00') {
      jest.setSystemTime(new Date(`${day}T${time}`));
      ({ state, storage } = await launchStore(storage.texts(), { doubleCheck }));
    },

    /**
     * A review takes its defaults, with `notYet` and `prices`, and `balanceOf` for any balance that it needs. Any other
     * question takes the next of `replies`, which is a button's label or a value, or what `reply` makes of it.
     */
    async trySave(
      edit,
      {
        replies = [],
        reply: replyByRule,
        notYet = [],
        prices = {},
        balanceOf = user.expected,
      } = {},
    ) {
      const left = [...replies];
      user.asked = [];
      function replyTo(question) {
        const { review, cancelLabel, confirmLabel } = question;
        if (review) {
          const balances = new Map(review.neededIds.map((id) => [id, balanceOf(id)]));
          return {
            balances,
            answers: {
              ...(review.oneOffs.length > 0 && { notYet }),
              ...(review.prices && { prices }),
            },
          };
        }
        if (replyByRule) return replyByRule(question);
        const reply = left.shift() ?? null;
        return { [cancelLabel]: false, [confirmLabel]: true }[reply] ?? reply;
      }
      const stop = useQuestion.subscribe((question) => {
        if (!question) return;
        user.asked.push(question.title ?? question.review);
        question.answer(replyTo(question));
      });
      return state().save(edit).finally(stop);
    },

    async save(edit, options) {
      const isSaved = await user.trySave(edit, options);
      expect({ isSaved, asked: user.asked }).toEqual({
        isSaved: true,
        asked: isSaved ? user.asked : [],
      });
    },

    /** Enters some balances by id, or else what is expected of every account. */
    checkIn(balances, options) {
      const ids = [
        ...state().plan.accounts.map(({ id }) => id),
        ...(user.expected(OTHER) > 0 ? [OTHER] : []),
      ];
      return user.save(
        checkInEdit(balances ?? Object.fromEntries(ids.map((id) => [id, user.expected(id)]))),
        options,
      );
    },

    editAccount: (at, fields, options) =>
      user.save(putAccount({ ...state().plan.accounts[at], ...fields }, options), options),
  };
  return user;
}
