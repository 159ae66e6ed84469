// A backup file for tests, put together apart from the app's own writer.
import { makeAccount, makeSaved } from './plans';

/** The known scenario in euros, in two accounts. It was saved some weeks before `TODAY`. */
export const BACKED_UP = makeSaved({
  profile: { currency: '€' },
  accounts: [
    makeAccount({ name: '<img src=x> קרן 💰', balance: 60000, monthlyContribution: 1500 }),
    makeAccount({ name: 'Épargne', balance: 40000, monthlyContribution: 500 }),
  ],
  events: [],
  history: [{ day: '2026-11-20', total: 95000, fiNumber: 1000000, fiDate: '2048-03-01' }],
  plans: [],
});

export const backupFile = (changes) =>
  JSON.stringify(
    { app: 'Fire Calculator', savedOn: '2026-11-20', ...BACKED_UP, ...changes },
    null,
    2,
  );
