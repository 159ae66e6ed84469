// Every screen on plans that were not written for it.
import { act, screen } from '@testing-library/react-native';
import { oddPlans } from '@/testing/oddPlans';
import { settle, user } from '@/testing/phoneUser';
import DrawerMenu from './navigation/DrawerMenu';
import { ROUTES } from './navigation/routes';
import { readTable } from '@/features/progress/past/historyFile';
import { TODAY } from '@/testing/plans';

// The app writes its own minus as "−", so a hyphen before a span of time is a raw negative number.
const NONSENSE =
  /NaN|Infinity|∞|undefined|\bnull\b|Something went wrong|(^|[\s(+−])-\d+\s?(y|m|d)|[Aa]ge [-−]|estimated −/;

const SEEN =
  /^(children|content|value|placeholder|aria-.*|accessibility(Label|Hint)|d|c?[xy][12]?|width|height)$/;

/** All that is shown, spoken or drawn. A NaN in a path throws on Android. */
const nonsense = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) =>
      Object.entries(props).flatMap(([name, value]) => (SEEN.test(name) ? value : [])),
    )
    .filter((value) => ['string', 'number'].includes(typeof value) && NONSENSE.test(value));

/** The parameters with which to open the routes that take any. */
async function visitsOf({ accounts, events }) {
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

test.each(oddPlans(Number(process.env.SEED ?? 20270106)))(
  'every screen makes sense: %s',
  async (_, saved) => {
    const visits = await visitsOf(saved);
    await user.launch(saved);
    const { navigation } = screen.UNSAFE_getByType(DrawerMenu).props;
    for (const route of Object.keys(ROUTES)) {
      for (const params of visits[route] ?? [undefined]) {
        await act(async () => navigation.navigate(route, params));
        await settle();
        expect({ route, params, nonsense: nonsense() }).toEqual({ route, params, nonsense: [] });
        // A form is filled in as it opens, so it has to close in between.
        if (params) await act(async () => navigation.navigate('Accounts'));
      }
    }
  },
);
