// Opens every screen of a plan, and reads it.
import { act, screen } from '@testing-library/react-native';
import DrawerMenu from '../app/navigation/DrawerMenu';
import { ROUTES } from '../app/navigation/routes';
import { readTable } from '../features/progress/past/historyFile';
import { settle, user } from './phoneUser';
import { TODAY } from './plans';

const SEEN =
  /^(children|content|value|placeholder|aria-.*|accessibility(Label|Hint)|d|c?[xy][12]?|width|height)$/;

/** All that is shown, spoken or drawn. A NaN in a path throws on Android. */
const allSeen = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) =>
      Object.entries(props).flatMap(([name, value]) => (SEEN.test(name) ? value : [])),
    )
    .filter((value) => ['string', 'number'].includes(typeof value));

/** The parameters with which to open the routes that take any. */
async function visitsOf({ accounts, events = [] }) {
  const file = new Blob(['Date,Total\n2025-10-31,95000']);
  const idsOf = (items) => items.map(({ id }) => ({ id }));
  return {
    Odds: [{ view: 'assumed' }, { view: 'markets' }],
    AccountEdit: [idsOf(accounts)[0] ?? { id: null }],
    EventEdit: events.length > 0 ? idsOf(events) : [{}],
    MonthEdit: [{ day: null }],
    Import: [{ table: await readTable(file, { today: TODAY, symbol: '$' }) }],
  };
}

/** @returns {Promise<{ route: string, text: string }[]>} */
export async function readEveryScreen(saved) {
  const visits = await visitsOf(saved);
  await user.launch(saved);
  const { navigation } = screen.UNSAFE_getByType(DrawerMenu).props;
  const seen = [];
  for (const route of Object.keys(ROUTES)) {
    for (const params of visits[route] ?? [undefined]) {
      await act(async () => navigation.navigate(route, params));
      await settle();
      seen.push(...allSeen().map((value) => ({ route, text: `${value}` })));
      // A form is filled in as it opens, so it has to close in between.
      if (params) await act(async () => navigation.navigate('Accounts'));
    }
  }
  return seen;
}
