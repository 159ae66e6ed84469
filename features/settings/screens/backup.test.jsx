// Saving and restoring a backup, against stand-ins for the share sheet and the pickers.
import { act, fireEvent } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import { BACKED_UP, backupFile } from '@/testing/backups';
import { device } from '@/testing/device';
import { completeSetup } from '@/testing/journeys/steps';
import { settle, user } from '@/testing/phoneUser';
import { makeEvent, makeKept, makeSaved, manyEntries, onceWritten } from '@/testing/plans';

const CACHED = 'file:///cache/exports/fire-calculator-backup-2027-01-06.json';
const QUESTION = 'Restore this backup?';
const isIos = Platform.OS === 'ios';
/** iOS hands over a copy, and Android the user's own file. */
const PICKED = isIos ? 'file:///tmp/Inbox/plan.txt' : 'content://downloads/document/msf%3A12';
/** On Android, Save goes to a folder, and the share sheet has a button of its own. */
const [SHARE, NOT_SHARED] = isIos
  ? ['Save a backup', "Couldn't save the backup"]
  : ['Share a backup', "Couldn't share the backup"];
const OLD = makeSaved({
  account: { balance: 5000 },
  events: [makeEvent()],
  history: manyEntries(2),
  plans: [makeKept()],
});

async function openSettings() {
  await user.launchOn('Settings', OLD);
}

async function pick(contents) {
  const file = new File(PICKED);
  file.write(contents);
  File.pickFileAsync.mockResolvedValueOnce({ canceled: false, result: file });
  await user.tap('Restore a backup');
  // On iOS, the question waits for the picker to slide away.
  if (isIos) user.lacks(QUESTION);
  await settle(600);
  expect(file.exists).toBe(!isIos);
}

/** Taps twice while the system's sheet is open, and then closes that with `answer`. */
async function tapTwice(name, open, answer) {
  let close;
  open.mockReturnValueOnce(new Promise((resolve) => (close = resolve)));
  const button = user.control(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settle();
  expect(open).toHaveBeenCalledTimes(1);
  await act(async () => close(answer));
}

test('a plan that is too large to restore says so, and is not shared', async () => {
  await user.launchOn('Settings', { ...OLD, profile: { ...OLD.profile, note: 'x'.repeat(2e6) } });
  await user.tap(SHARE);
  user.sees('Your plan is over 1.9 MB, which is too large to restore.');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a backup holds the saved plan, leaves the cache on Erase, and restores from Welcome', async () => {
  await user.launch(OLD);
  await user.tap('Step up');
  await user.open('Settings');
  user.sees(/It is not encrypted/);
  await user.type('Your own symbol', 'Ksh');
  await user.tap(SHARE);
  expect(shareAsync.mock.calls).toEqual([
    [CACHED, { mimeType: 'application/json', UTI: 'public.json' }],
  ]);
  const text = device.contents.get(CACHED).toString();
  const saved = {
    ...OLD,
    profile: {
      ...onceWritten(OLD).profile,
      currency: 'Ksh',
      updatedAt: expect.any(String),
    },
  };
  expect(JSON.parse(text)).toEqual({ app: 'Fire Calculator', savedOn: '2027-01-06', ...saved });
  expect(text).toContain('\n      "balance": 5000,\n');

  await user.tap('Erase all data');
  await user.tap('Erase');
  expect([...device.files]).toEqual([]);

  await pick(text);
  user.sees(
    /6 January 2027, and has 1 account with Ksh 5,000, 1 event, 2 months of history and 1 kept plan\. .* There is no plan on this device/,
  );
  await user.tap('Restore');
  user.reads('total', 'Ksh 5,000');
  expect(user.stored()).toEqual(saved);
});

test('sharing opens one sheet, survives a failure, and is cleared at the next launch', async () => {
  await openSettings();
  await tapTwice(SHARE, shareAsync);
  user.lacks(/Couldn't/);

  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
  await user.tap(SHARE);
  user.sees(NOT_SHARED);
  await user.tap(SHARE);
  user.lacks(/Couldn't/);

  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left');
  });
  await user.tap(SHARE);
  user.sees(NOT_SHARED);
  expect(shareAsync).toHaveBeenCalledTimes(3);

  expect(device.files).toContain(CACHED);
  device.files.add('file:///cache/snapshots');
  await user.restart();
  expect([...device.files]).toEqual([]);
});

if (!isIos)
  describe('saving to a folder', () => {
    const FOLDER = 'content://storage/tree/Documents';
    const FILE = `${FOLDER}/fire-calculator-backup-2027-01-06.json`;
    const SAVED = 'Your backup is saved';
    const FAILED = "Couldn't save the backup";
    const filesInFolder = () => [...device.files].filter((uri) => uri.startsWith(FOLDER));
    const refuse = () => {
      throw new Error('No space left');
    };

    async function saveToFolder() {
      Directory.pickDirectoryAsync.mockResolvedValueOnce(new Directory(FOLDER));
      await user.tap('Save a backup');
    }

    test('opens one picker, says so, and leaves a file that outlives Erase and restores', async () => {
      await openSettings();
      user.sees(/choose a folder such as Documents/);
      await tapTwice('Save a backup', Directory.pickDirectoryAsync, new Directory(FOLDER));
      await settle();
      user.sees(SAVED);
      expect(shareAsync).not.toHaveBeenCalled();

      await user.tap('Erase all data');
      await user.tap('Erase');
      expect([...device.files]).toEqual([FILE]);
      await pick(device.contents.get(FILE));
      await user.tap('Restore');
      expect(user.stored()).toEqual(OLD);
    });

    test('the history says which folders work, and can be shared instead', async () => {
      await user.launchOn('Progress', OLD);
      user.sees(/choose a folder such as Documents/);
      await user.tap('Share history');
      const [[uri, { mimeType }]] = shareAsync.mock.calls;
      expect(mimeType).toBe('text/csv');
      expect(device.contents.get(uri).toString()).toBe(
        'Date,Total\r\n2026-11-06,50000.00\r\n2026-12-06,100000.00\r\n',
      );
    });

    test('a cancel says nothing, and a failure leaves only the earlier backup', async () => {
      await openSettings();
      await user.tap('Save a backup');
      expect(Directory.pickDirectoryAsync).toHaveBeenCalledTimes(1);
      user.lacks(/Couldn't|is saved/);
      expect(filesInFolder()).toEqual([]);

      new File(FILE).write('earlier');
      for (const [service, step, fail] of [
        [Directory, 'pickDirectoryAsync', async () => refuse()],
        [Directory.prototype, 'createFile', refuse],
        [File.prototype, 'write', refuse],
      ]) {
        jest.spyOn(service, step).mockImplementationOnce(fail);
        await (service === Directory ? user.tap('Save a backup') : saveToFolder());
        user.sees(FAILED);
        expect(filesInFolder()).toEqual([FILE]);
        await settle(6000);
        user.lacks(FAILED);
      }

      await saveToFolder();
      user.sees(SAVED);
      expect(filesInFolder()).toHaveLength(2);
      expect(device.contents.get(FILE).toString()).toBe('earlier');
    });
  });

test('a picker that fails says so, and the next try works', async () => {
  await openSettings();
  File.pickFileAsync.mockRejectedValueOnce(new Error('No activity found'));
  await user.tap('Restore a backup');
  user.sees("Couldn't open that file");
  await pick(backupFile());
  user.sees(QUESTION);
  user.lacks("Couldn't open that file");
});

test('a restore says what it replaces, and leaves nothing of that on any screen', async () => {
  await user.launch(OLD);
  await user.tap('Return');
  await user.tap('Step up');
  await user.tap('Get there by an age');
  await user.tap('A year older');
  await user.open('Settings');
  await pick(`\ufeff${backupFile({ events: undefined })}`);
  user.sees(/saved on 20 November 2026, and has 2 accounts with €100,000 in all/);
  user.sees(/replace your whole plan here, which has 1 account with \$5,000/);
  await user.tap('Restore');

  user.sees('Your backup is restored');
  user.reads('fi-date', 'March 2048');
  user.reads('dial-value', '+€0');
  await user.tap('Get there by an age');
  user.reads('goal-age', '49');
  expect(user.stored()).toEqual(BACKED_UP);
  await user.tap('Accounts');
  user.sees('<img src=x> קרן 💰');
});

test('a restore straight after Setup lands on the date too', async () => {
  await user.launch();
  await completeSetup(user);
  await user.open('Settings');
  await pick(backupFile());
  await user.tap('Restore');
  user.reads('fi-date', 'March 2048');
});

test('a restore replaces unreadable data', async () => {
  await user.launch({ ...OLD, pending: '{"acc' });
  await pick(backupFile());
  user.sees(/replace the data on this device that couldn't be read/);
  await user.tap('Restore');
  user.reads('fi-date', 'March 2048');
  expect(user.stored()).toEqual(BACKED_UP);
});

test('a double tap opens one picker, and cancelling it or the question does nothing', async () => {
  await openSettings();
  await tapTwice('Restore a backup', File.pickFileAsync, { canceled: true, result: null });
  expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
  await settle(600);
  user.lacks(/Restore this|Couldn't|That file/);

  await pick(backupFile());
  await user.tap('Cancel');
  user.lacks(QUESTION);
  user.sees('Currency symbol');
  expect(device.storage.writeCount).toBe(0);
});

test('a file that cannot be restored is told why, and changes nothing', async () => {
  await openSettings();
  for (const [contents, message] of [
    ['name,balance', "That file isn't a backup"],
    [Buffer.from(backupFile(), 'latin1'), 'Save it again as UTF-8.'],
    ['', 'That file is empty'],
    [backupFile().slice(0, 300), 'That file is cut short or damaged'],
    [backupFile({ schemaVersion: 99 }), 'That backup needs a newer app'],
    ['{"app":"Fire Calculator"}', 'That backup has no plan in it'],
    [backupFile().replace('70000', '-1'), /with “annualIncome” in “profile”\./],
    [backupFile({ accounts: Array(501).fill({}) }), /limit for “accounts” is 500 entries\./],
    [
      backupFile({ note: 0 }).replace('"note": 0', `"note":${'['.repeat(2000)}${']'.repeat(2000)}`),
      /over 16 levels deep/,
    ],
    [Buffer.alloc(6e6), /5 MB at most/],
  ]) {
    await pick(contents);
    user.sees(message);
    user.lacks(QUESTION);
  }

  jest.spyOn(File.prototype, 'arrayBuffer').mockRejectedValueOnce(new Error('Offline'));
  await pick(backupFile());
  user.sees("Couldn't open that file");
  expect(device.storage.writeCount).toBe(0);
});

test('a restore that storage refuses keeps the old plan', async () => {
  await openSettings();
  await pick(backupFile());
  device.storage.fail('setItem');
  await user.tap('Restore');
  user.sees("Couldn't restore the backup");
  expect(user.stored()).toEqual(OLD);
});

test('a damaged backup names what would be lost, and restores the rest on request', async () => {
  await openSettings();
  await pick(backupFile({ assumptions: undefined }));
  user.sees(/damaged or missing: your assumptions, which would go back to the defaults\./);
  await user.tap('Cancel');
  expect(device.storage.writeCount).toBe(0);

  const [whole, damaged] = BACKED_UP.accounts;
  await pick(backupFile({ accounts: [whole, { ...damaged, balance: -1 }] }));
  user.sees('Restore without the damaged part?');
  user.sees(/damaged or missing: the account “Épargne”\..* has 1 account with €60,000/);
  await user.tap('Restore');
  expect(user.stored()).toEqual({ ...BACKED_UP, accounts: [whole] });
});
