import type { StoredFile } from '@/types/storage';
import { createId } from './createId';

/** Version 1 rows hold absolute paths into an outdated app container; only the name still applies. */
export function getNarrationFile(filePath: string): StoredFile {
  return { directory: 'narration', fileName: filePath.slice(filePath.lastIndexOf('/') + 1) };
}

/** An unused name. A copy keeps the extension of `sourcePath`, by which iOS picks the decoder. */
export function createNarrationFile(sourcePath = ''): StoredFile {
  const extension = /\.\w+$/.exec(sourcePath)?.[0] ?? '.m4a';
  return { directory: 'narration', fileName: createId() + extension };
}
