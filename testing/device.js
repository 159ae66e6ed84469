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
  locale: US,
  reset() {
    device.files.clear();
    device.locale = US;
  },
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    if (!this.uri.startsWith('file:///')) throw new Error(`Not a file URI: ${this.uri}`);
  }
  get exists() {
    return device.files.has(this.uri);
  }
  create() {
    device.files.add(this.uri);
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
