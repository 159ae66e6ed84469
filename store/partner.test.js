// Removing the partner keeps the month of every event and lock. The user was born in January 1997.
import { makeAccount, makeEvent, makeSaved } from '@/testing/plans';
import { launchStore } from '@/testing/stores';
import { setProfile } from './edits';
import { savedPreview } from './preview';

const YOUNGER = '2000-08-20'; // By 3 years and 7 months.
const OLDER = '1950-01-06'; // By 47 years.

async function removePartner(partnerBirthDate, parts) {
  const { state } = await launchStore(makeSaved({ profile: { partnerBirthDate }, ...parts }));
  const before = savedPreview(state().plan, state().today).projection;
  expect(await state().save(setProfile({ partnerBirthDate: null }))).toBe(true);
  await state().load();
  const after = savedPreview(state().plan, state().today).projection;
  // The money had to last until a younger partner was 100, so the target can fall.
  if (partnerBirthDate === YOUNGER)
    expect(after.fiMonthIndex).toBeLessThanOrEqual(before.fiMonthIndex);
  else
    expect(after).toMatchObject({
      fiDate: before.fiDate,
      fiNumber: expect.closeTo(before.fiNumber, 2),
    });
  expect(JSON.stringify(state().plan)).not.toContain('isPartners');
  return state().plan;
}

test.each([
  [YOUNGER, { fromAge: 67 }, { fromAge: 70.58, untilAge: null }],
  [YOUNGER, { fromAge: 'stop', untilAge: 55.5 }, { fromAge: 'stop', untilAge: 59.08 }],
  [YOUNGER, { fromAge: null, untilAge: 98 }, { fromAge: null, untilAge: 100 }],
  [YOUNGER, { kind: 'windfall', per: null, fromAge: 98 }, { fromAge: 100, isCounted: false }],
  [OLDER, { fromAge: 80, untilAge: 100 }, { fromAge: 33, untilAge: 100 }],
  [OLDER, { fromAge: 40, untilAge: 90 }, { fromAge: 0, untilAge: 43 }],
])('an event of a partner born on %s, %j, becomes %j', async (born, theirs, own) => {
  const mine = makeEvent({ name: 'Mine', amount: 5000 });
  const { events } = await removePartner(born, {
    events: [makeEvent({ ...theirs, isPartners: true }), mine],
  });
  expect(events).toEqual([makeEvent({ ...theirs, ...own }), mine]);
});

test.each([
  [YOUNGER, 59.5, 63.08],
  [YOUNGER, 99, 100],
  [OLDER, 59.5, 16],
  [OLDER, null, null],
])('a lock of a partner born on %s until %s is until %s', async (born, theirs, own) => {
  const { accounts } = await removePartner(born, {
    accounts: [
      makeAccount({ name: 'Theirs', lockedUntilAge: theirs, isPartners: true }),
      makeAccount({ monthlyContribution: 300 }),
    ],
  });
  expect(accounts[0].lockedUntilAge).toBe(own);
});
