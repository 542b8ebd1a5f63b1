import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

export function readProjectFile(relativePath: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, relativePath), 'utf8');
}
