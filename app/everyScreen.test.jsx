// Every screen on plans that were not written for it.
import { readEveryScreen } from '@/testing/everyScreen';
import { oddPlans } from '@/testing/oddPlans';

// The app writes its own minus as "−", so a hyphen before a span of time is a raw negative number.
const NONSENSE =
  /NaN|Infinity|∞|undefined|\bnull\b|Something went wrong|(^|[\s(+−])-\d+\s?(y|m|d)|[Aa]ge [-−]|estimated −/;

test.each(oddPlans(Number(process.env.SEED ?? 20270106)))(
  'every screen makes sense: %s',
  async (_, saved) => {
    const seen = await readEveryScreen(saved);
    expect(seen.filter(({ text }) => NONSENSE.test(text))).toEqual([]);
  },
);
