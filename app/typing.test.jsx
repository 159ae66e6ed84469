import * as fc from 'fast-check';
import { TextInput } from 'react-native';
import { amounts, holds } from '@/testing/arbitraries';
import { device } from '@/testing/device';
import { typing } from '@/testing/journeys/typing';
import { fire, runJourneys, user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

runJourneys(typing);

const REGIONS = [
  { decimalSeparator: '.', digitGroupingSeparator: ',', regionCode: 'US' },
  { decimalSeparator: ',', digitGroupingSeparator: '.', regionCode: 'DE' },
];
const edits = fc.record({
  selection: fc.tuple(fc.nat(9), fc.nat(9)).map((ends) => ends.sort()),
  keys: fc.array(fc.constantFrom(...'0014579.,', 'Backspace', 'Backspace'), { maxLength: 3 }),
  leaves: fc.boolean(),
});

/** The digits on screen, with the region's decimal mark. Null where the other mark is the decimal one. */
function digitsIn(text, { decimalSeparator: decimal, digitGroupingSeparator: group }) {
  const isForeign = new RegExp(`[${group}]\\d{0,2}$|[${decimal}].*[.,]`).test(text);
  return isForeign ? null : Number(text.split(group).join('').replace(decimal, '.'));
}

test.each(REGIONS)(
  'in $regionCode, any run of edits to a shown amount saves the digits on screen or is refused',
  async (region) => {
    device.locale = region;
    await user.launchOn('Accounts', makeSaved());
    const balance = () => user.stored().accounts[0].balance;
    const outcomes = new Set();

    const run = async (start, script) => {
      await user.tap(/^Index funds,/);
      await user.enter('Balance', start.toFixed(2).replace('.', region.decimalSeparator));
      let text;
      for (const { selection, keys, leaves } of script) {
        text = await user.edit('Balance', selection, keys);
        if (leaves) await user.leave('Balance');
      }
      const before = balance();
      await user.tap('Save');
      if (user.has('Yes, save it')) await user.tap('Yes, save it');

      const isRefused = user.has('Edit account');
      outcomes.add(isRefused);
      if (isRefused) {
        expect(balance()).toBe(before);
        await user.tap('Back');
        await user.tap('Discard');
      } else if (digitsIn(text, region) === null) {
        // "1234,5" in the US: the digits stay, and the last mark is the decimal one or they all group.
        const digits = text.replace(/\D/g, '');
        const places = text.length - 1 - text.search(/[.,]\d*$/);
        expect(balance()).toBeCloseTo(places === 3 ? +digits : digits / 10 ** places, 1);
      } else {
        expect(Math.abs(balance() - digitsIn(text, region))).toBeLessThan(0.00501);
      }
    };
    const scripts = fc.array(edits, { minLength: 1, maxLength: 3 });
    await holds(fc.asyncProperty(amounts(2000000), scripts, run), 25);
    expect(outcomes).toEqual(new Set([true, false]));
  },
);

test('a tap selects the whole amount wherever it lands, and a second tap is left alone', async () => {
  await user.launchOn('Accounts', makeSaved({ account: { balance: 120000 } }));
  await user.tap(/^Index funds,/);
  const { setSelection } = TextInput.prototype;
  async function tapAt(place) {
    await fire(user.field('Balance'), 'pressIn');
    const selection = { start: place, end: place };
    await fire(user.field('Balance'), 'selectionChange', { nativeEvent: { selection } });
  }

  // iOS moves a tap near the start of "$120,000" to the edge of the word.
  await tapAt(0);
  expect(await user.edit('Balance', null, [...'95000'])).toBe('95000');
  await tapAt(2);
  expect(await user.edit('Balance', 2, ['Backspace', '8'])).toBe('98000');
  expect(setSelection.mock.calls).toEqual([[0, 6]]);

  await user.leave('Balance');
  await fire(user.field('Name'), 'focus');
  await fire(user.field('Balance'), 'focus');
  expect(setSelection.mock.calls.slice(1)).toEqual([[0, 5]]);
});
