// Stand-ins for the phone's native modules, shaped after each library's source. They show how the
// app handles success, refusal and failure, and not that a real phone answers the same way.
import { createMemoryStorage } from './memoryStorage';

const US = {
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
  regionCode: 'US',
  currencySymbol: '$',
};

export const device = {
  storage: createMemoryStorage(),
  /** The URIs of the files and folders that exist. */
  files: new Set(),
  /** The bytes of the files that have any, by URI. */
  contents: new Map(),
  locale: US,
  /** The route that the drawer starts on, in place of the app's own choice. */
  firstRoute: null,
  reset() {
    device.files.clear();
    device.contents.clear();
    device.locale = US;
    device.firstRoute = null;
  },
};

class Entry {
  /** The library answers so for a cancel, and for any failure of the picker. */
  static pickFileAsync = jest.fn(async () => ({ canceled: true, result: null }));
  /** Android rejects so for a cancel. */
  static pickDirectoryAsync = jest.fn(async () => {
    const error = new Error('The file picker was cancelled by the user');
    throw Object.assign(error, { code: 'ERR_PICKER_CANCELLED' });
  });

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    if (!/^(file:\/|content:)\/\//.test(this.uri)) throw new Error(`Not a file URI: ${this.uri}`);
  }
  get exists() {
    return device.files.has(this.uri);
  }
  create() {
    device.files.add(this.uri);
  }
  /** In a picked folder, Android numbers a name that is taken. */
  createFile(name) {
    let file = new Entry(this, name);
    for (let copy = 1; file.exists; copy++)
      file = new Entry(this, name.replace('.', ` (${copy}).`));
    file.create();
    return file;
  }
  get size() {
    return device.contents.get(this.uri)?.length ?? null;
  }
  write(contents) {
    this.create();
    device.contents.set(this.uri, Buffer.from(contents));
  }
  async arrayBuffer() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return Uint8Array.from(device.contents.get(this.uri)).buffer;
  }
  async copy(destination) {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    destination.create();
  }
  delete() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    [...device.files]
      .filter((uri) => uri.startsWith(this.uri))
      .forEach((uri) => device.files.delete(uri));
  }
}

export const fileSystem = { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };

export const viewShot = (os) => ({
  captureRef: jest.fn(async () => {
    device.files.add('file:///tmp/capture.png');
    return os === 'ios' ? '/tmp/capture.png' : 'file:///tmp/capture.png';
  }),
  releaseCapture: () => device.files.delete('file:///tmp/capture.png'),
});
