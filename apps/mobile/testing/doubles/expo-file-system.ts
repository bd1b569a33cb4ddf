import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

/** The app's folder on a phone, as a real temporary one. The space is there to catch bad URIs. */
export const sandbox = fs.mkdtempSync(path.join(tmpdir(), 'tracker phone-'));

type Part = string | { uri: string };

abstract class Entry {
  path: string;

  /** Like the real ones, it takes a file URI and never a bare path. */
  constructor(first: Part, ...rest: string[]) {
    this.path = path.join(fileURLToPath(typeof first === 'string' ? first : first.uri), ...rest);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get parentDirectory(): Directory {
    return new Directory(this, '..');
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  /** Throws if there is nothing to delete. */
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content: string | Uint8Array, { append = false } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  open() {
    const handle = fs.openSync(this.path, 'r');
    return {
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(handle, bytes));
      },
      close: () => fs.closeSync(handle),
    };
  }
  rename(name: string) {
    const renamed = path.join(this.path, '..', name);
    fs.renameSync(this.path, renamed);
    this.path = renamed;
  }
  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
  /** Throws if the folder has a file of this name. */
  async copy(folder: Directory) {
    fs.copyFileSync(this.path, path.join(folder.path, this.name), fs.constants.COPYFILE_EXCL);
  }
}

export class Directory extends Entry {
  /** The owner backs out, unless a test has them choose. */
  static async pickDirectoryAsync(): Promise<Directory> {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error('Cancelled by the user'), { code });
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Destination already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const Paths = {
  document: new Directory(pathToFileURL(sandbox).href, 'documents'),
  cache: new Directory(pathToFileURL(sandbox).href, 'cache'),
};

export function emptySandbox() {
  for (const folder of Object.values(Paths)) {
    fs.rmSync(folder.path, { recursive: true, force: true });
    folder.create();
  }
}

/** The files in the app's folder whose bytes hold the text. With no text, all of them. */
export const filesHolding = (text = ''): string[] =>
  fs
    .readdirSync(sandbox, { recursive: true, encoding: 'utf8' })
    .filter((name) => fs.statSync(path.join(sandbox, name)).isFile())
    .filter((name) => fs.readFileSync(path.join(sandbox, name)).includes(text));

emptySandbox();
