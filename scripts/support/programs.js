/** Finds installed programs. */
import { existsSync } from 'node:fs';
import path from 'node:path';

/** The path of a program on PATH or else in `otherFolders`, or undefined. */
export const findProgram = (name, otherFolders = []) =>
  [...process.env.PATH.split(path.delimiter), ...otherFolders]
    .map((folder) => path.join(folder, name))
    .find((file) => existsSync(file));
