// The app's state. A change reaches it only after storage has taken it.
import { create } from 'zustand';
import { localDayOf } from '../engine/calendar';
import { defaultAssumptions } from '../engine/limits';
import { reviseRecords } from '../engine/milestones';
import { leversOf } from '../engine/model';
import { createPersistence, NewerFormatError } from './persistence';
import { applyEdit, datedPlan, isSetUp } from './plan';

const AT_REST = { dial: null, heldDial: null, isDragging: false };

const readToday = () => localDayOf(new Date());

function stateFrom({ profile, accounts = [], assumptions, milestones = [] }) {
  const today = readToday();
  const parts = {
    profile: profile ? { extraMonthlySaving: 0, ...profile } : null,
    accounts,
    assumptions: assumptions ?? defaultAssumptions(profile?.birthDate, today),
  };
  const plan = datedPlan(parts, today);
  return { status: 'ready', plan, milestones, today, dialMode: 'extraMonthly', ...AT_REST };
}

/**
 * @param {object} outside
 * @param outside.storage Has AsyncStorage's `getItem`, `setItem` and `removeItem`.
 * @param {() => object} outside.readRegion
 * @param {() => Promise<void>} outside.deleteSnapshots
 * @param {(title: string, text: string) => void} outside.tellProblem
 */
export function createPlanStore({ storage, readRegion, deleteSnapshots, tellProblem }) {
  const persistence = createPersistence(storage);

  // Loads, writes and Erase take turns, and each sees the result of the one before. No job throws.
  let queue = Promise.resolve();
  const inTurn = (job) => (queue = queue.then(job));

  return create((set, get) => {
    async function read() {
      try {
        set({ ...stateFrom(await persistence.read()), region: readRegion() });
      } catch (error) {
        set({ status: error instanceof NewerFormatError ? 'newer' : 'unreadable' });
      }
    }

    async function write(edit) {
      const today = readToday();
      const before = { ...get().plan, milestones: get().milestones };
      const { plan, milestones: records } = applyEdit({ ...get(), today }, edit);
      const milestones = isSetUp(plan)
        ? reviseRecords(records, isSetUp(before) ? before : plan, plan, today)
        : records;

      const changes = Object.entries({ ...plan, milestones }).filter(
        ([key, value]) => key !== 'today' && value !== before[key],
      );
      if (changes.length === 0) return;
      await persistence.write(Object.fromEntries(changes));
      set({ plan, milestones, today, ...AT_REST });
    }

    return {
      /** @type {'loading' | 'ready' | 'unreadable' | 'newer'} */
      status: 'loading',
      /** `{ profile, accounts, assumptions, today }`, as the engine takes it: see `datedPlan`. */
      plan: null,
      /** The real today. */
      today: null,
      milestones: [],
      /** Read with the data, so that text in an open form never changes its meaning. */
      region: null,
      dialMode: 'extraMonthly',
      /**
       * `dial` is the preview, `{ mode, value }`, or null at the baseline. During a drag, `heldDial`
       * is what it was when the finger came down.
       */
      ...AT_REST,

      load: () =>
        inTurn(async () => {
          await read();
          // Records what the stored balances already meet. If that fails, the next save does it.
          if (get().status === 'ready') await write(() => ({})).catch(() => {});
        }),

      /** Saves one of `edits.js`, and resolves to whether it was stored. */
      save: (edit) =>
        inTurn(async () => {
          try {
            // A save that waited behind Erase has nothing left to change.
            const { status, plan } = get();
            if (status !== 'ready' || !(plan.profile || edit.startsAfresh)) return false;
            await write(edit);
            return true;
          } catch {
            tellProblem("Couldn't save", 'Check that this device has free space, then try again.');
            return false;
          }
        }),

      erase: () =>
        inTurn(async () => {
          const outcomes = await Promise.allSettled([persistence.erase(), deleteSnapshots()]);
          await read();
          const isErased = outcomes.every(({ status }) => status === 'fulfilled');
          if (!isErased)
            tellProblem(
              "Couldn't erase everything",
              'Some data is still on this device. Please try again.',
            );
          return isErased;
        }),

      refreshToday() {
        const { plan } = get();
        const today = readToday();
        if (plan && get().today !== today) set({ plan: datedPlan(plan, today), today });
      },

      setDialMode: (dialMode) => dialMode !== get().dialMode && set({ dialMode, ...AT_REST }),

      /** Previews a value exactly, in its own mode. */
      preview: (dial) =>
        set({
          dialMode: dial.mode,
          dial: dial.value === leversOf(get().plan)[dial.mode] ? null : dial,
        }),

      resetDial: () => set(AT_REST),

      setDragging: (isDragging) => set({ isDragging, heldDial: isDragging ? get().dial : null }),
    };
  });
}
