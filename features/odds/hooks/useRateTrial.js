// A withdrawal rate that is tried on "Will it last?", on top of the dial's preview if one is on.
import { useMemo, useState } from 'react';
import { tellSuccess } from '@/shared/services/messages';
import { inOneEdit, setLever } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { previewOf } from '@/store/preview';
import { selectDialPreview } from '@/store/selectors';

/** The rate was found to be safe together with the dial's preview, so Apply saves both. */
function editFor(dial, value) {
  const rate = setLever({ mode: 'withdrawalRatePct', value });
  return dial ? inOneEdit(setLever(dial), rate) : rate;
}

/**
 * `preview` is what the screen shows, and `before` is that without the rate. Any save ends a trial.
 * @param {number} [firstRate] One to try from the start.
 */
export function useRateTrial(firstRate) {
  const before = usePlanStore(selectDialPreview);
  const dial = usePlanStore((state) => state.dial);
  const [tried, setTried] = useState(firstRate ? { before, value: firstRate } : null);
  const edit = useMemo(
    () => (tried?.before === before ? editFor(dial, tried.value) : null),
    [before, dial, tried],
  );
  const preview = useMemo(
    () => (edit ? previewOf(usePlanStore.getState(), edit) : before),
    [before, edit],
  );

  return {
    preview,
    before,
    hasDial: dial !== null,
    isOn: edit !== null,
    start: (value) => setTried({ before, value }),
    reset: () => setTried(null),
    async apply() {
      if (await save(edit)) tellSuccess('Applied');
    },
  };
}
