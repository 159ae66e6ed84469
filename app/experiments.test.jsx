// An experiment that is undone on the same day leaves every screen as it was.
import { act, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { device } from '@/testing/device';
import { people } from '@/testing/people';
import { settle, user } from '@/testing/phoneUser';
import { makeEvent, makeKept, manyEntries } from '@/testing/plans';
import { statementsOf } from '@/testing/statements';
import DrawerMenu from './navigation/DrawerMenu';
import { routesWith } from './navigation/routes';

const SCREENS = [...routesWith('icon').map(([name]) => name), 'Balances', 'Breakdown'];
const PENSION = makeEvent();

async function visit(...route) {
  const { navigation } = screen.UNSAFE_getByType(DrawerMenu).props;
  await act(async () => navigation.navigate(...route));
  await settle();
}

/** All that is shown or spoken, outside the hidden screens. */
function wordsIn(node) {
  if (typeof node === 'string') return [node];
  const { props, children } = node;
  if (props['aria-hidden']) return [];
  return [props['aria-label'], props.value, ...(children ?? []).flatMap(wordsIn)].filter(Boolean);
}

async function everyScreen() {
  // Long enough for any message to go.
  await settle(20000);
  const words = {};
  for (const name of SCREENS) {
    await visit(name);
    words[name] = [screen.toJSON()].flat().flatMap(wordsIn);
    expect(words[name].length).toBeGreaterThan(5);
  }
  return words;
}

async function tap(...names) {
  for (const name of names) await user.tap(name);
}

/** Types a figure a tenth higher, and then the old one. */
async function retype(label, ...route) {
  let was;
  for (const factor of [1.1, 1]) {
    await visit(...route);
    was ??= Number(user.field(label).props.value.replace(/[^\d.]/g, ''));
    await user.enter(label, (was * factor).toFixed(2));
    if (route[0] === 'Assumptions') continue;
    await tap('Save');
    if (user.has(/ leave out /)) await tap('Yes, save it');
    while (user.has(/^Is this (the money|because)/)) await tap('No');
  }
}

const IN_ANY_PRICES = {
  async 'the dial'() {
    await visit('Dashboard');
    await tap('Return', 'Step up', 'Apply', 'Step down', 'Apply', 'Extra saving');
  },
  'an assumption': () => retype('Inflation', 'Assumptions'),
  async 'an event’s switch'() {
    await visit('Events');
    await tap('Count State pension', 'Count State pension');
  },
  async 'a kept plan'() {
    await visit('Compare');
    await tap('Use Careful', 'Use Usual');
  },
  async stopping() {
    for (let turn = 0; turn < 2; turn++) {
      await visit('Profile');
      await tap('I have stopped working', 'Save');
    }
  },
};

/** Old amounts rise with the first that is typed in a form, and that is no experiment. These follow a check-in. */
const IN_TODAYS_PRICES = {
  spending: () => retype('Annual spending', 'Profile'),
  'a contribution': () => retype('Monthly contribution', 'AccountEdit', { id: 'id-0' }),
  async 'a new event'() {
    await visit('Events');
    await tap('Add event', /^A windfall/);
    await user.type(/^Amount/, '600,000');
    await tap('Save', 'In every plan', /^Windfall,/, 'Delete', 'In every plan');
  },
};

async function expectNoTraceOf(experiments) {
  const before = await everyScreen();
  for (const [name, experiment] of Object.entries(experiments)) {
    const { writeCount } = device.storage;
    await experiment();
    expect(device.storage.writeCount).toBeGreaterThanOrEqual(writeCount + 2);
    expect({ [name]: await everyScreen() }).toEqual({ [name]: before });
  }
}

const [[person, month, day]] = fc.sample(
  fc.tuple(people, fc.integer({ min: 1, max: 11 }), fc.integer({ min: 1, max: 28 })),
  { seed: Number(process.env.SEED ?? 20270106), numRuns: 1 },
);

test('an experiment that is undone on the same day leaves every screen as it was', async () => {
  const events = [PENSION, ...person.events];
  const usual = makeKept({
    name: 'Usual',
    assumptions: person.assumptions,
    extraMonthlySaving: person.profile.extraMonthlySaving,
    eventIds: events.map(({ id }) => id),
  });
  jest.setSystemTime(new Date(2027, month, day, 12));
  const plans = [usual, ...person.plans];
  await user.launchOn('Accounts', { ...person, events, plans, history: manyEntries(2) });
  await expectNoTraceOf(IN_ANY_PRICES);

  await visit('Balances');
  const balances = statementsOf(person)(month).map((balance) => balance.toFixed(2));
  for (const [at, { name }] of person.accounts.entries()) await user.type(name, balances[at]);
  if (user.has('Other savings')) await user.type('Other savings', balances.at(-1));
  await tap('Save');
  await expectNoTraceOf(IN_TODAYS_PRICES);
});
