import { user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

async function openWith(parts) {
  await user.launchOn('Milestones', makeSaved(parts));
}

test('each has its status, age, date and amount', async () => {
  await openWith();
  user.reads('milestone-coast', /projected.*by 65\.At age 37 y 11 mDecember 2034.*\$263,555/);
  user.reads('milestone-halfway', /41 y 6 mJuly 2038.*\$500,000/);
  user.reads('milestone-full', /51 y 2 mMarch 2048.*\$1,000,000/);
});

test('a Coast that falls after the coast age says why', async () => {
  await openWith({
    profile: { birthDate: '1957-03-02' },
    account: { balance: 600000, monthlyContribution: 1000 },
  });
  user.reads('milestone-coast', /Coast comes with Full.*August 2036/);
});

test('a lapsed record that is now out of reach keeps its date', async () => {
  await openWith({
    account: { balance: 0, monthlyContribution: 0 },
    milestones: [{ kind: 'halfway', firstReachedAt: '2025-03-09' }],
  });
  user.reads(
    'milestone-halfway',
    /previously reached.*at 28 y 2 m9 March 2025Againnot reached by 100/,
  );
  user.reads('milestone-full', /not reached by 100/);
});

test('with no account there are amounts, rounded up, and a way to add one', async () => {
  await openWith({ accounts: [], assumptions: { withdrawalRatePct: 3.5 } });
  user.lacks(/not reached/);
  user.reads('milestone-full', /no date yet.*\$1,142,858/);
  await user.tap('Add account');
  user.holds('Name', '');
});

test('a coast age that time has overtaken is not named, here or in the workings', async () => {
  await openWith({ profile: { birthDate: '1954-06-01' }, assumptions: { coastAge: 71 } });
  user.reads('milestone-coast', /That age is behind you/);
  user.lacks(/by 71/);
  await user.tap('Dashboard');
  await user.tap(/^Year by year/);
  user.sees('Your coast age is behind you, so Coast now needs the whole $1,000,000.');
});
