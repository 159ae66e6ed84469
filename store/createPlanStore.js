// The app's state. A change to the plan reaches it only after storage has taken it.
import { create } from 'zustand';
import { DIAL_MODES, localDayOf } from '@/engine';
import { failureWords } from '@/shared/utils/storageWords';
import { createPersistence, StorageError } from './document/persistence';
import { salvage } from './document/salvage';
import { SCHEMA_VERSION } from './document/schema';
import { applyToSave, isSamePlan, partsOf, savedFrom, storedFrom } from './plan';
import { AT_REST, previewState } from './preview';

const SLOW_AFTER_MS = 5000;

const readToday = () => localDayOf(new Date());

/** Resolves as `work` does or, if that takes too long, to what `onSlow` returns. The work goes on. */
function unlessSlow(work, onSlow) {
  let timer;
  const slow = new Promise(
    (resolve) => (timer = setTimeout(() => resolve(onSlow()), SLOW_AFTER_MS)),
  );
  return Promise.race([work, slow]).finally(() => clearTimeout(timer));
}

function causeOf(error) {
  if (!(error instanceof StorageError)) return error?.kind;
  return error.isFull ? 'full' : 'refused';
}

/** What time has made of the stored plan is not written until the user saves, in case the clock is wrong. */
const onDay = (stored, today) => ({ stored, ...savedFrom(stored, today), today });

/** The same, if a state's day is over. */
function onToday({ stored, today }) {
  const day = readToday();
  return day === today ? {} : onDay(stored, day);
}

function stateFrom(document) {
  const today = readToday();
  return {
    status: 'ready',
    ...onDay(storedFrom(document, today), today),
    isPartlyErased: false,
    salvaged: null,
    ...AT_REST,
  };
}

/**
 * @param {object} outside
 * @param outside.storage Has AsyncStorage's `getItem`, `setItem` and `removeItem`.
 * @param {boolean} [outside.isStorageShared] Whether something else can write to it, as a tab can.
 * @param {(job: Function) => Promise} [outside.withLock] Runs a job while nothing else can write.
 * @param {() => object} outside.readRegion
 * @param {() => Promise<void>} outside.deleteExports
 * @param {() => void} [outside.announceRestore] Tells whatever shares the storage of a restore.
 * @param {(state, edit) => Promise<Function | null>} [outside.doubleCheck] Resolves to the edit to save.
 * @param {(title: string, text: string) => void} outside.tellProblem
 * @param {() => void} [outside.dismissProblem]
 */
export function createPlanStore(outside) {
  const {
    storage,
    isStorageShared,
    readRegion,
    deleteExports,
    withLock = (job) => job(),
  } = outside;
  const { doubleCheck, announceRestore, tellProblem, dismissProblem } = outside;
  const persistence = createPersistence(storage);

  // Loads, writes, restores and Erase take turns, and each sees the result of the one before. No job throws.
  let queue = Promise.resolve();
  const inTurn = (job) => (queue = queue.then(job));
  /** A save joins the queue only after its double check, so `whenSaved` must wait for this too. */
  let lastSave = null;

  function failWith(action, cause) {
    tellProblem(...failureWords(action, cause));
    return false;
  }

  function succeed() {
    dismissProblem?.();
    return true;
  }

  return create((set, get) => {
    /** A slow read can answer after a newer read, a restore or Erase has begun. It is then ignored. */
    let latest = null;

    function read() {
      const reading = persistence.read();
      latest = reading;
      const giveUp = () => latest === reading && set({ status: 'unreadable', salvaged: null });
      const opening = reading.then((found) => latest === reading && open(found)).catch(giveUp);
      return unlessSlow(opening, giveUp);
    }

    function open(found) {
      const { status, plan, region, restoreCount } = get();
      if (status === 'ready' && persistence.isOpen(found)) return;
      const hidesAmounts = found.hidesAmounts !== null;
      try {
        const opened = stateFrom(persistence.open(found));
        // Another tab can have erased this plan and begun a new one, all while this one slept.
        const [oldStart, newStart] = [plan, opened.plan].map((one) => one?.profile?.createdAt);
        const isAnotherPlan = oldStart && newStart && oldStart !== newStart;
        set({
          ...opened,
          hidesAmounts,
          region: region ?? readRegion(),
          restoreCount: restoreCount + (isAnotherPlan ? 1 : 0),
        });
      } catch (error) {
        if (error.kind === 'newer') set({ status: 'newer' });
        else set({ status: 'unreadable', salvaged: salvage(found), hidesAmounts });
      }
    }

    /** Runs a job that writes, on what storage holds now, with every other tab kept waiting. */
    const alone = (job) =>
      withLock(async () => {
        if (isStorageShared) await read();
        return job();
      });

    /** Runs such a job in its turn. If it fails or is slow, the user is told, and this resolves to false. */
    const attempt = (action, job) =>
      unlessSlow(
        inTurn(() => alone(job).catch((error) => failWith(action, causeOf(error)))),
        () => failWith(action, 'slow'),
      );

    async function write(edit) {
      const before = { ...get(), ...onToday(get()) };
      const after = applyToSave(before, edit);
      const { plan, plans, milestones, history } = after;
      const isSame = isSamePlan(plan, before.plan) && plans === before.plans;
      const stored = isSame ? { ...before.stored, milestones, history } : partsOf(after);

      // Only the keys that have been replaced are validated and encoded.
      const changes = Object.entries(stored).filter(([key, value]) => value !== before.stored[key]);
      await persistence.write(Object.fromEntries(changes));
      if (changes.length === 0) return;
      const saved = { ...after, stored, today: before.today };
      // Midnight may have passed during the write.
      set({ ...saved, ...onToday(saved), ...AT_REST });
    }

    /**
     * An empty save. It finishes a write that was cut short, and records any milestone that the stored
     * balances already meet. If it fails, the next save does both.
     */
    const catchUp = () => write(() => ({})).catch(() => {});

    async function saveInTurn(edit, restoresSeen) {
      // A save that waited behind Erase or a restore was meant for a plan that is gone.
      const { status, plan, restoreCount } = get();
      if (status !== 'ready' || restoreCount !== restoresSeen) return false;
      if (!plan.profile && !edit.startsAfresh) return false;
      await write(edit);
      return succeed();
    }

    async function checkAndSave(edit) {
      const { status, restoreCount } = get();
      try {
        const checked = status === 'ready' && doubleCheck ? await doubleCheck(get(), edit) : edit;
        return checked ? attempt('save', () => saveInTurn(checked, restoreCount)) : null;
      } catch (error) {
        return failWith('save', causeOf(error));
      }
    }

    async function restoreInTurn(document) {
      try {
        latest = null;
        // Every key is given, so that one which the file lacks is emptied.
        const parts = storedFrom(document, readToday());
        if (get().status === 'ready') await persistence.write(parts);
        else await persistence.overwrite({ schemaVersion: SCHEMA_VERSION, ...parts });
        set(({ region, restoreCount }) => ({
          ...stateFrom(parts),
          region: region ?? readRegion(),
          dialMode: DIAL_MODES[0],
          restoreCount: restoreCount + 1,
        }));
        announceRestore?.();
        await catchUp();
        return succeed();
      } catch (error) {
        if (error?.kind === 'newer') set({ status: 'newer' });
        throw error;
      }
    }

    async function eraseInTurn() {
      latest = null;
      set({ isPartlyErased: true });
      const outcomes = await Promise.allSettled([persistence.erase(), deleteExports()]);
      await read();
      set({ dialMode: DIAL_MODES[0] });
      const isErased = outcomes.every(({ status }) => status === 'fulfilled');
      return isErased ? succeed() : failWith('erase', 'partial');
    }

    return {
      /** @type {'loading' | 'ready' | 'unreadable' | 'newer'} */
      status: 'loading',
      /** True from the start of an Erase until storage can be read again. */
      isPartlyErased: false,
      /** While data is unreadable: what `salvage` could open of it, or null. Storage is left as it is. */
      salvaged: null,
      /** Rises each time that another plan takes this one's place, so that the screens start afresh. */
      restoreCount: 0,
      /** The value of each key, as storage has it. */
      stored: null,
      /** `{ profile, accounts, assumptions, events }`, as they stand this month. */
      plan: null,
      today: null,
      milestones: [],
      /** One entry for each month in which balances were saved. */
      history: [],
      /** The kept plans of Compare plans. */
      plans: [],
      /** Read once, so that text in an open form never changes its meaning. */
      region: null,
      /** Read along with the plan, so that no frame is drawn without it. */
      hidesAmounts: false,
      ...previewState(set, get),

      load: () =>
        inTurn(async () => {
          await read();
          if (get().status !== 'ready') return false;
          await alone(() => get().status === 'ready' && catchUp()).catch(() => {});
          return succeed();
        }),

      /** Takes in what another tab has stored. It never writes, since that tab may be mid-change. */
      follow: () => inTurn(read),

      /** The same after that tab has restored a backup, which may be an older copy of this very plan. */
      followRestore() {
        set(({ restoreCount }) => ({ restoreCount: restoreCount + 1 }));
        return inTurn(read);
      },

      /**
       * Saves one of `edits.js`. It resolves to whether the edit was stored, or to null if it was
       * refused, or the user was asked and said no.
       */
      save: (edit) => (lastSave = checkAndSave(edit)),

      /** Resolves once the saves under way are over, or have taken too long. */
      whenSaved: () => unlessSlow(Promise.all([lastSave, queue]), () => {}),

      /** Replaces everything with a document from `readBackup` or `salvage`, and resolves to whether it did. */
      restore: (document) => attempt('restore', () => restoreInTurn(document)),

      erase: () => attempt('erase', eraseInTurn),

      /** Unlike a save, it takes effect at once, and even if storage then fails. */
      setHidesAmounts(hidesAmounts) {
        set({ hidesAmounts });
        return inTurn(() =>
          withLock(() => persistence.writeHidesAmounts(hidesAmounts)).catch(() =>
            tellProblem("Couldn't remember that", 'It holds only until you close the app.'),
          ),
        );
      },

      refreshToday: () => get().plan && set(onToday(get())),
    };
  });
}
