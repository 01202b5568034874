import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Returns the path of the program `name` on PATH, or undefined. */
export function findExecutable(name) {
  return process.env.PATH.split(delimiter)
    .map(directory => join(directory, name))
    .find(existsSync);
}
