import { File } from 'expo-file-system';
import { settle, user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

const DECEMBER = { day: '2026-12-06', total: 99000, fiNumber: 1000000, fiDate: '2048-03-01' };

async function pick(text) {
  const file = new File('file:///tmp/Inbox/totals.csv');
  file.write(text);
  File.pickFileAsync.mockResolvedValueOnce({ canceled: false, result: file });
  await user.tap('Import history');
  await settle(600);
}

test('months are imported after a preview, corrected, and never replaced in silence', async () => {
  await user.launch(makeSaved({ history: [DECEMBER] }));
  await user.open('Progress');
  await pick('Date,Total\n01/10/2026,90000\n01/11/2026,oops\n01/12/2026,98000');
  await user.tap('Import');
  user.sees('Answer the question about your file first.');
  await user.tap('Day first: 1 Oct 2026');
  user.sees("Row 3: couldn't read “oops” as an amount.");
  user.reads('import-outcome', 'Adds 1 month, and replaces none.');
  expect(user.stored().history).toEqual([DECEMBER]);
  await user.tap('Import');
  user.reads('entry-2026-10', 'October 2026$90,000');
  user.reads(
    'total-summary',
    'From $90,000 in October 2026 to $99,000 in December 2026, which is 9% of $1,000,000.',
  );
  user.lacks('How your date has moved');

  await user.tap('Correct October 2026');
  await user.type('Total', '91k');
  await user.tap('Save');
  await user.tap('Add or correct a month');
  await user.type('Month', 'dec 2026');
  await user.type('Total', '98000');
  await user.tap('Save');
  await user.tap('Cancel');
  expect(user.stored().history).toEqual([{ day: '2026-10-01', total: 91000 }, DECEMBER]);
  await user.tap('Save');
  await user.tap('Replace');
  await user.restart();
  await user.open('Progress');
  user.sees('Your earlier months are in');
  user.reads('total-summary', 'From $91,000 in October 2026 to $98,000 in December 2026.');
});

test('a Google Sheet, which comes as a link or cannot be read, is to be saved as CSV', async () => {
  await user.launchOn('Progress', makeSaved());
  await pick('{"doc_id":"1aBc","resource_key":""}');
  user.sees(/Google Sheet.* as CSV/);

  jest.spyOn(File.prototype, 'arrayBuffer').mockRejectedValueOnce(new Error('File is virtual'));
  await pick('');
  user.sees("Couldn't open that file");
  user.sees(/Google Sheet.* as CSV/);
});

test('an account that is switched off in the preview stays out of the totals', async () => {
  await user.launchOn('Progress', makeSaved());
  await pick('Date,Funds,House\n2026-10-31,90000,400000\n2026-11-30,91000,');
  user.sees('No amount for November 2026, so its last one is carried forward');
  user.sees('$491,000');
  await user.tap('House');
  await user.tap('Import');
  user.sees(/^Each total is made of “Funds”\./);
  await user.tap('Yes, save it');
  expect(user.stored().history.map(({ total }) => total)).toEqual([90000, 91000]);
});

test('a total that its accounts do not add up to says why they have no switches', async () => {
  await user.launchOn('Accounts', makeSaved());
  await user.open('Progress');
  await pick('Month,Funds,House,Total\nSep 2026,90000,500000,590000\nOct 2026,,500000,590000');
  user.reads(
    'import-summary',
    /Nothing else adds up to them\. To choose accounts, delete those totals from the file\./,
  );
});
