// The worked cases as storage holds them, with the ids and names that they leave out.
import { makeAccount, makeEvent, makeSaved } from './plans';

const NAMES = {
  income: 'Pension',
  cost: 'University',
  paymentEnds: 'Mortgage',
  saveMore: 'Raise',
  saveLess: 'Career break',
  careerBreak: 'Year off',
  spendLess: 'Quieter years',
  windfall: 'Inheritance',
  purchase: 'Deposit',
};

export const savedLife = ({ input: { profile, assumptions, accounts, events } }) =>
  makeSaved({
    profile,
    assumptions,
    accounts: accounts.map((fields, at) => makeAccount({ ...fields, name: `Account ${at + 1}` })),
    events: events.map((fields, at) =>
      makeEvent({ ...fields, id: `event-${at}`, name: NAMES[fields.kind] }),
    ),
  });
