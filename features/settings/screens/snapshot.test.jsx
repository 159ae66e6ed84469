// Export, against a share sheet that stays open until the test ends it.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { device } from '@/testing/device';
import { layOut, settle, user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

const NAME = 'fire-calculator-2027-01-06.png';
const SNAPSHOT = `file:///cache/exports/${NAME}`;
const CAPTURE = 'file:///tmp/capture.png';
const FAILURE = "Couldn't export the snapshot";

const stage = () => screen.queryByTestId('snapshot', { includeHiddenElements: true });

/** expo-sharing resolves with nothing when the sheet closes, whether or not the user shared. */
function holdNextSheet() {
  const sheet = {};
  const closed = new Promise((resolve, reject) => {
    sheet.cancel = () => act(async () => resolve());
    sheet.fail = () => act(async () => reject(new Error('Failed to share the file')));
  });
  shareAsync.mockReturnValueOnce(closed);
  return sheet;
}

function expectReady() {
  expect(stage()).toBeNull();
  expect(user.control('Export snapshot')).toBeEnabled();
  expect(user.control('Erase all data')).toBeEnabled();
}

beforeEach(async () => {
  await user.launchOn('Settings', makeSaved());
});

test('cancelling the sheet says nothing, changes nothing, and export works again', async () => {
  const before = user.stored();
  const sheet = holdNextSheet();
  await user.exportSnapshot();
  expect(user.control('Export snapshot')).toBeDisabled();
  expect(user.control('Erase all data')).toBeDisabled();

  await sheet.cancel();
  user.lacks(/Couldn't|exported|shared/i);
  expectReady();
  expect(user.stored()).toEqual(before);
  // The app cannot tell a cancel from a share, whose receiver may read the file late.
  expect(device.files).toContain(SNAPSHOT);

  await user.exportSnapshot();
  expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual([SNAPSHOT, SNAPSHOT]);
});

test('a sheet that fails says so, and a retry that works takes the message away', async () => {
  const sheet = holdNextSheet();
  await user.exportSnapshot();
  user.lacks(FAILURE);
  await sheet.fail();
  await settle();
  user.sees(FAILURE);
  expectReady();

  await user.exportSnapshot();
  await settle(600);
  expect(shareAsync).toHaveBeenCalledTimes(2);
  user.lacks(FAILURE);
});

test('a copy that fails opens no sheet, and leaves no capture behind', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left'));
  await user.exportSnapshot();
  user.sees(FAILURE);
  expect(shareAsync).not.toHaveBeenCalled();
  expect(device.files).not.toContain(CAPTURE);
  expectReady();
  expect(await user.exportSnapshot()).toBe(NAME);
});

test('a double tap, and a second layout, open one sheet', async () => {
  const sheet = holdNextSheet();
  const button = user.control('Export snapshot');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await layOut(stage(), { width: 390, height: 480 });
  await user.tap('Export snapshot');
  await layOut(stage(), { width: 390, height: 500 });
  await sheet.cancel();
  await settle(600);

  expect(captureRef).toHaveBeenCalledTimes(1);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  user.lacks(FAILURE);
  expectReady();
});
