import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device } from '@/testing/device';
import { completeSetup } from '@/testing/journeys/steps';
import { user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

async function openPicker() {
  await user.tap('Birth date');
  return Platform.OS === 'ios'
    ? screen.getByTestId('day-wheels').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

test('leaving between Start and Save comes back to Setup', async () => {
  device.locale = { ...device.locale, currencySymbol: '£' };
  await user.launch();
  await user.tap('Start');
  await user.restart();
  user.sees('About you');
  user.lacks(/Partner/);
  expect(user.stored()).toMatchObject({
    schemaVersion: 4,
    profile: { birthDate: null, currency: '£' },
  });
});

test('a date picked at 00:30 in UTC+5:30 is the same when reopened in UTC−8', async () => {
  setTimeZone('Asia/Kolkata');
  await user.launch();
  await completeSetup(user, { birthDate: '1990-01-01' });
  expect(user.stored().profile.birthDate).toBe('1990-01-01');
  setTimeZone('America/Los_Angeles');
  await user.restart();
  await user.open('Profile');
  user.sees('1 January 1990');
  expect((await openPicker()).value.toDateString()).toBe('Mon Jan 01 1990');
});

test('the picker has both bounds, so it reaches 1965', async () => {
  await user.launch();
  await user.tap('Start');
  const { minimumDate, maximumDate } = await openPicker();
  expect([minimumDate.toDateString(), maximumDate.toDateString()]).toEqual([
    'Tue Jan 07 1936',
    'Thu Jan 06 2011',
  ]);
});

test('born on 29 February, on 31 January: the right age, and no skipped month', async () => {
  jest.setSystemTime(new Date('2027-01-31T20:00:00Z'));
  await user.launch(
    makeSaved({ profile: { birthDate: '1996-02-29' }, account: { balance: 999999 } }),
  );
  user.reads('fi-date', 'February 2027');
  user.reads('fi-age', 'Age 31 y');
  user.reads('countdown', '0 y 0 m 1 d to go');
  await user.open('Profile');
  user.sees('You are 30');
});

test.each([
  [70, '1956-06-01', 71],
  [90, '1936-06-30', 90],
])('someone of %d can save Setup and the assumptions', async (age, birthDate, coastAge) => {
  await user.launch();
  await completeSetup(user, { birthDate });
  await user.tap('Assumptions');
  await user.enter('Annual return', '5');
  expect(user.stored().assumptions).toMatchObject({ nominalReturnPct: 5, coastAge });
  user.holds('Coast retirement age', `${coastAge}`);
  expect(Boolean(user.field('Coast retirement age').props.readOnly)).toBe(age === 90);
});

test('someone who has since turned 91 can still save their profile', async () => {
  await user.launch(makeSaved({ profile: { birthDate: '1935-01-01' } }));
  await user.open('Profile');
  await user.type('Annual spending', '30000');
  await user.tap('Save');
  expect(user.stored().profile).toMatchObject({ birthDate: '1935-01-01', annualSpending: 30000 });
});

test('spending that is cleared, or 0, is refused', async () => {
  await user.launch(makeSaved());
  await user.open('Profile');
  for (const text of ['', '0']) {
    await user.enter('Annual spending', text);
    user.sees('Enter spending above zero');
  }
  await user.tap('Save');
  user.sees('Annual spending: Enter spending above zero');
  expect(user.stored()).toEqual(makeSaved());
});

test.each([
  [',', '.', 'DE', '$1.234.567,89'],
  [',', '\u202f', 'FR', '$1 234 567,89'],
  ['.', ',', 'IN', '$12,34,567.89'],
  ['٫', '٬', 'EG', '$1,234,567.89'],
])(
  'with "%s" and "%s" in %s, opening and saving changes nothing',
  async (decimalSeparator, digitGroupingSeparator, regionCode, shown) => {
    device.locale = { decimalSeparator, digitGroupingSeparator, regionCode };
    const saved = makeSaved({
      profile: { annualIncome: 1234567.89, extraMonthlySaving: 1.005, currency: '$' },
    });
    await user.launch(saved);
    await user.open('Profile');
    user.holds('Annual take-home income', shown);
    await user.tap('Save');
    user.sees('Dashboard');
    expect(user.stored()).toEqual(saved);
  },
);

test('it says when the target uses retirement spending, and offers to follow spending again', async () => {
  await user.launchOn('Assumptions', makeSaved({ assumptions: { retirementSpending: 55000 } }));
  await user.tap(/Edit profile$/);
  await user.type('Extra monthly saving', '75');
  user.sees(/retirement spending of \$55,000/);
  await user.tap(/Follow current spending$/);
  user.lacks(/retirement spending of/);
  await user.tap('Save');
  expect(user.stored()).toMatchObject({
    profile: { extraMonthlySaving: 75 },
    assumptions: { retirementSpending: null },
  });
  user.holds('Retirement spending', '$40,000');
});

test('a partner is added after Setup, and removing them keeps the month of their lock', async () => {
  const lockedUntilAge = 59.5;
  await user.launch(makeSaved({ account: { lockedUntilAge, isPartners: true } }));
  await user.open('Profile');
  await user.pickDay("Partner's birth date", '2000-07-20');
  user.sees(/^They are 26/);
  await user.tap('Save');
  expect(user.stored().profile.partnerBirthDate).toBe('2000-07-20');

  await user.open('Profile');
  await user.tap('Remove partner');
  user.sees(/so each keeps its month$/);
  await user.tap('Save');
  expect(user.stored().profile.partnerBirthDate).toBeNull();
  expect(user.stored().accounts).toEqual(makeSaved({ account: { lockedUntilAge: 63 } }).accounts);
});
