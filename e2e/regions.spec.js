// Money as each region writes it, from the browser's language alone.
import { completeSetup } from '../testing/journeys/steps';
import { test } from './browserUser';

for (const [locale, target] of [
  ['en-GB', '£1,000,000'],
  ['de', '1.000.000 €'],
  ['sv-SE', '1 000 000 kr'],
  ['en-IN', '₹10,00,000'],
  ['id-ID', 'Rp 1.000.000'],
  ['ko-KR', '₩1,000,000'],
  ['es-419', '$1,000,000'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`a new plan's target reads ${target}`, async ({ user }) => {
      await user.launch();
      await completeSetup(user, { spending: '40000', income: '70000' });
      await user.tap('Dashboard');
      await user.reads('target', target);
    });
  });
}
