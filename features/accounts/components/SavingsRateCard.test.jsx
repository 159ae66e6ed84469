import { user } from '@/testing/phoneUser';
import { makeEvent, makeSaved } from '@/testing/plans';

async function openWithChildcare(amount, profile) {
  const fields = { name: 'Childcare', kind: 'cost', per: 'month', fromAge: null, untilAge: 35 };
  await user.launchOn(
    'Accounts',
    makeSaved({ profile, events: [makeEvent({ ...fields, amount })] }),
  );
}

test('a cost that is running leaves nothing over, and lowers the savings rate', async () => {
  await openWithChildcare(1000);
  // 70,000 − 40,000 − 12,000 is 25.7% of 70,000.
  user.sees('You keep 26% of your take-home');
  user.sees(/^That's your savings rate.* This counts “Childcare”\.$/);
  user.lacks(/left over/);
  user.sees(/^\$2,000 a month before events\sIndependent in /);
});

test('a cost beyond the income is not said to stay out of the accounts', async () => {
  await openWithChildcare(3000);
  user.sees('You spend $6,000 a year more than your take-home');
  user.sees('That counts “Childcare”, which your date allows for.');
});
