// Plans that earlier releases stored, and one that is damaged, from first launch to the right date.
import format1 from '../../store/samples/format1.json';
import { makeAccount, makeSaved, manyEntries } from '../plans';
import { completeSetup } from './steps';

export const upgrades = {
  async 'a plan from 1.0 keeps its record, and its cash counts as cash'(user, expect) {
    const { milestones } = format1;
    await user.launch({
      ...makeSaved({ account: { type: 'cash' } }),
      milestones,
      schemaVersion: 1,
    });
    await user.reads('fi-date', 'July 2064');
    await user.reads('chip-coast', /previously\sreached/);

    await user.tap('Accounts');
    await user.tap(/^Index funds,/);
    await user.tap('Brokerage');
    await user.tap('Save');
    await user.sees('Combined total');
    await user.restart();
    await user.reads('fi-date', 'March 2048');
    expect((await user.stored()).schemaVersion).toBe(4);
  },

  async 'a plan from 1.1 gets back a record that was hidden, and asks about a slip'(user) {
    const history = [{ day: '2026-05-05', total: 505000, fiNumber: 900000, fiDate: null }];
    const milestones = [{ kind: 'halfway', firstReachedAt: '2026-05-05', total: 460000 }];
    await user.launch({ ...makeSaved({ history, milestones }), schemaVersion: 2 });
    await user.reads('chip-halfway', /previously\sreached/);

    await user.tap('Accounts');
    await user.tap(/^Index funds,/);
    await user.type('Balance', '1000000');
    await user.tap('Save');
    await user.sees('Does “Index funds” hold $1,000,000?');
    await user.tap('Cancel');
    await user.type('Balance', '100000');
    await user.tap('Save');
    await user.sees('Combined total');
    await user.restart();
    await user.reads('fi-date', 'March 2048');
    await user.reads('chip-full', /Mar 2048/);
  },

  async 'a damaged month is named, and kept until the plan is opened without it'(user, expect) {
    const [good, bad] = manyEntries(2);
    const saved = makeSaved({ accounts: [makeAccount()], history: [good, { ...bad, total: 'x' }] });
    await user.launch(saved);
    await user.sees(/damaged or missing: December 2026 in your history\./);
    expect(await user.stored()).toEqual(saved);
    await user.tap('Open without the damaged part');
    await user.reads('fi-date', 'March 2048');
    expect((await user.stored()).history).toEqual([good]);
  },

  async 'Setup leads back to Restore, and on again'(user) {
    await user.launch();
    await user.tap('Start');
    await user.sees('About you');
    await user.restart();
    await user.tap('Back');
    await user.sees('Restore a backup');
    await completeSetup(user);
  },
};
