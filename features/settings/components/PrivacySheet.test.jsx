// The way to the privacy policy.
import { user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

test('the privacy policy opens from Settings, and closes', async () => {
  await user.launchOn('Settings', makeSaved());
  await user.tap(/Privacy policy$/);
  user.sees('We collect nothing');
  user.sees(/until you choose Erase all data/);
  await user.tap('Done');
  user.lacks('We collect nothing');
});
