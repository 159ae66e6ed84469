import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import * as solvers from '../../../engine/solvers';
import * as whatIfs from '../../../engine/whatIfs';
import { dragDial } from '../../../testing/journeys/steps';
import { layOut, user } from '../../../testing/phoneUser';
import { makeSaved } from '../../../testing/plans';

test('the cards do no work while the dial moves', async () => {
  const work = [
    jest.spyOn(solvers, 'solveForAge'),
    jest.spyOn(whatIfs, 'dateMovers'),
    jest.spyOn(whatIfs, 'returnSpread'),
  ];
  await user.launch(makeSaved());
  const counts = () => work.map((spy) => spy.mock.calls.length);
  const before = counts();
  expect(before).not.toContain(0);
  await dragDial(user, 0, 0.5);
  expect(counts()).toEqual(before);
});

test('a row scrolls to the dial', async () => {
  await user.launch(makeSaved());
  await layOut(screen.getByTestId('dashboard'), { height: 500 });
  await layOut(screen.getByTestId('dial'), { height: 700 });
  await user.tap(/^Save \$100 more/);
  user.reads('dial-delta', '−8 m');
  // The foot of the dial comes to rest 8 above the bottom bar, which is 64 high and floats by 16.
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 288, animated: true });
});

test('with nothing saved, a lever that cannot do it says so, and one beyond the dial is no button', async () => {
  await user.launch(
    makeSaved({
      profile: { annualSpending: 4000000 },
      account: { balance: 0, monthlyContribution: 0 },
    }),
  );
  user.reads('goal', /65Any one.*no cut is enough.*even 15% falls short/);
  user.reads('movers', /more return\s?still out of reach/);
  user.reads('spread', /At 9%Not reached by 100/);
  expect(screen.queryByLabelText(/^Save extra each month/)).toBeNull();
});

test('the age holds after its answer is applied', async () => {
  await user.launch(makeSaved());
  await user.tap(/^Save extra each month/);
  await user.tap('Apply');
  user.reads('fi-age', 'Age 45 y');
  user.reads('goal-age', '45');
});

test('a reached plan says so, from the next birthday', async () => {
  await user.launch(makeSaved({ account: { balance: 2000000 } }));
  user.reads('goal', /31You are there already.*Growth needednone/);
  user.reads('movers', /less return\s?still reached/);
  expect(user.control('A year younger')).toBeDisabled();
  await user.tap(/^Year by year/);
  user.reads('year-Today', /Coast: reached · Halfway: reached · Full: reached/);
  user.sees(/It meets the target today/);
});
