// The app's state. A change reaches it only after storage has taken it.
import { create } from 'zustand';
import { localDayOf } from '@/engine/calendar';
import { DIAL_MODES } from '@/engine/dial';
import { reviseRecords } from '@/engine/milestones';
import { createPersistence } from './document/persistence';
import { SCHEMA_VERSION } from './document/schema';
import { applyToSave, datedPlan, isSetUp, partsOf, savedFrom } from './plan';
import { AT_REST, previewState } from './preview';
import {
  FAILED_ERASE,
  failedRestore,
  failedSave,
  SLOW_ERASE,
  SLOW_RESTORE,
  SLOW_SAVE,
} from './problems';

const PATIENCE_MS = 5000;

const readToday = () => localDayOf(new Date());

/** Resolves as `work` does or, if that takes too long, to what `onSlow` returns. The work goes on. */
function unlessSlow(work, onSlow) {
  let timer;
  const slow = new Promise((resolve) => (timer = setTimeout(() => resolve(onSlow()), PATIENCE_MS)));
  return Promise.race([work, slow]).finally(() => clearTimeout(timer));
}

function stateFrom(document) {
  const today = readToday();
  return {
    status: 'ready',
    ...savedFrom(document, today),
    today,
    isPartlyErased: false,
    ...AT_REST,
  };
}

/**
 * @param {object} outside
 * @param outside.storage Has AsyncStorage's `getItem`, `setItem` and `removeItem`.
 * @param {boolean} [outside.isStorageShared] Whether something else can write to it, as a tab can.
 * @param {() => object} outside.readRegion
 * @param {() => Promise<void>} outside.deleteExports
 * @param {(state, edit) => Promise<boolean> | null} [outside.askFirst] A question, if the edit needs one.
 * @param {(title: string, text: string) => void} outside.tellProblem
 * @param {() => void} [outside.dismissProblem]
 */
export function createPlanStore(outside) {
  const { storage, isStorageShared, readRegion, deleteExports } = outside;
  const { askFirst, tellProblem, dismissProblem } = outside;
  const persistence = createPersistence(storage);

  // Loads, writes, restores and Erase take turns, and each sees the result of the one before. No job throws.
  let queue = Promise.resolve();
  const inTurn = (job) => (queue = queue.then(job));

  function failWith(problem) {
    tellProblem(...problem);
    return false;
  }
  function succeed() {
    dismissProblem?.();
    return true;
  }

  return create((set, get) => {
    /** A read that answers late counts only if nothing has been started since. */
    let latest = null;

    function read() {
      const reading = persistence.read();
      latest = reading;
      const opening = reading
        .then((found) => {
          if (latest !== reading || (get().status === 'ready' && persistence.isOpen(found))) return;
          set({ ...stateFrom(persistence.open(found)), region: get().region ?? readRegion() });
        })
        .catch((error) => {
          if (latest !== reading) return;
          set({ status: error?.kind === 'newer' ? 'newer' : 'unreadable' });
        });
      return unlessSlow(opening, () => set({ status: 'unreadable' }));
    }

    async function write(edit) {
      const today = readToday();
      const before = get();
      const after = applyToSave({ ...before, today }, edit);
      if (isSetUp(after.plan)) {
        const lastPlan = isSetUp(before.plan) ? before.plan : after.plan;
        after.milestones = reviseRecords(after.milestones, lastPlan, after.plan, today);
      }

      // Only the keys that the edit replaced are validated and encoded.
      const old = partsOf(before);
      const changes = Object.entries(partsOf(after)).filter(([key, value]) => value !== old[key]);
      await persistence.write(Object.fromEntries(changes));
      if (changes.length > 0) set({ ...after, today, ...AT_REST });
    }

    /**
     * Finishes a change that was cut short, and records what the stored balances already meet. If
     * that fails, the next save does it.
     */
    const catchUp = () => write(() => ({})).catch(() => {});

    async function saveInTurn(edit) {
      try {
        if (isStorageShared) await read();
        // A save that waited behind Erase has nothing left to change.
        const { status, plan } = get();
        if (status !== 'ready' || !(plan.profile || edit.startsAfresh)) return false;
        await write(edit);
        return succeed();
      } catch (error) {
        return failWith(failedSave(error));
      }
    }

    async function restoreInTurn(document) {
      try {
        if (isStorageShared) await read();
        latest = null;
        // Every key is given, so that one which the file lacks is emptied.
        const parts = partsOf(stateFrom(document));
        if (get().status === 'ready') await persistence.write(parts);
        else await persistence.overwrite({ schemaVersion: SCHEMA_VERSION, ...parts });
        set(({ region, restoreCount }) => ({
          ...stateFrom(parts),
          region: region ?? readRegion(),
          dialMode: DIAL_MODES[0],
          restoreCount: restoreCount + 1,
        }));
        await catchUp();
        return succeed();
      } catch (error) {
        if (error?.kind === 'newer') set({ status: 'newer' });
        return failWith(failedRestore(error));
      }
    }

    async function eraseInTurn() {
      if (isStorageShared) await read();
      latest = null;
      set({ isPartlyErased: true });
      const outcomes = await Promise.allSettled([persistence.erase(), deleteExports()]);
      await read();
      set({ dialMode: DIAL_MODES[0] });
      const isErased = outcomes.every(({ status }) => status === 'fulfilled');
      return isErased ? succeed() : failWith(FAILED_ERASE);
    }

    return {
      /** @type {'loading' | 'ready' | 'unreadable' | 'newer'} */
      status: 'loading',
      /** Whether an Erase has begun, and nothing readable has come of it. */
      isPartlyErased: false,
      /** Rises with each restore, so that the screens can start afresh. */
      restoreCount: 0,
      /** `{ profile, accounts, assumptions, events, today }`, as the engine takes it: see `datedPlan`. */
      plan: null,
      /** The real today. */
      today: null,
      milestones: [],
      /** One `{ day, total, fiNumber, fiDate }` for each month in which balances were saved. */
      history: [],
      /** Read once, so that text in an open form never changes its meaning. */
      region: null,
      ...previewState(set, get),

      load: () =>
        inTurn(async () => {
          await read();
          if (get().status !== 'ready') return false;
          await catchUp();
          return succeed();
        }),

      /** Takes in what another tab has stored. It never writes, since that tab may be mid-change. */
      follow: () => inTurn(read),

      /**
       * Saves one of `edits.js`. It resolves to whether the edit was stored, or to null if the user
       * was asked and said no.
       */
      async save(edit) {
        try {
          const question = get().status === 'ready' && askFirst?.(get(), edit);
          if (question && !(await question)) return null;
        } catch (error) {
          return failWith(failedSave(error));
        }
        return unlessSlow(
          inTurn(() => saveInTurn(edit)),
          () => failWith(SLOW_SAVE),
        );
      },

      /** Resolves once the saves under way are over, or have taken too long. */
      whenSaved: () => unlessSlow(queue, () => {}),

      /** Replaces everything with a document from `readBackup`, and resolves to whether it did. */
      restore: (document) =>
        unlessSlow(
          inTurn(() => restoreInTurn(document)),
          () => failWith(SLOW_RESTORE),
        ),

      erase: () => unlessSlow(inTurn(eraseInTurn), () => failWith(SLOW_ERASE)),

      refreshToday() {
        const { plan } = get();
        const today = readToday();
        if (plan && get().today !== today) set({ plan: datedPlan(plan, today), today });
      },
    };
  });
}
