// Someone who uses the store over months and years, and whose statements follow the plan that they typed in.
import { runningGaps } from '../engine';
import { answered, putAccount } from '../store/edits';
import { applyEdit } from '../store/plan';
import { savedPreview } from '../store/preview';
import { statementsOf } from './statements';
import { checkInEdit, launchStore } from './stores';

/**
 * Launches on a plan that was typed in on `TODAY`, under Jest's fake clock. Every review takes its defaults,
 * unless the edit has answers.
 */
export async function returningUser(saved, age = 30) {
  const truth = statementsOf(saved, age * 12);
  let { state, storage } = await launchStore(saved);
  let month = 0;
  const projection = () => savedPreview(state().plan, state().today).projection;

  /** Resolves to what the save had to ask about, if anything. */
  async function save(edit) {
    const { review } = applyEdit(state(), edit);
    expect(await state().save(edit)).toBe(true);
    return review;
  }

  return {
    state: () => state(),
    plan: () => state().plan,
    projection,
    date: () => projection().fiDate,
    /** As Progress adds it up. */
    ahead: () => runningGaps(state().history).at(-1),
    balances: truth.balances,
    save,

    /** Launches again on a day, at a local time. The statements only ever move forward. */
    async comeBackOn(day, time = '12:00') {
      const moment = new Date(`${day}T${time}`);
      jest.setSystemTime(moment);
      for (; month < (moment.getFullYear() - 2027) * 12 + moment.getMonth(); month++) truth.pass();
      ({ state, storage } = await launchStore(storage.texts()));
    },

    /** Enters every statement's balance. */
    checkIn(answers = {}) {
      const typed = saved.accounts.map(({ id }, at) => [id, Math.round(truth.balances[at])]);
      return save(answered(checkInEdit(Object.fromEntries(typed)), answers));
    },

    editAccount: (at, fields, options) =>
      save(putAccount({ ...state().plan.accounts[at], ...fields }, options)),
  };
}
