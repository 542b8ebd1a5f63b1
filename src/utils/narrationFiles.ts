import type { StoredFile } from '@/types/storage';

/** Version 1 rows hold absolute paths into an outdated app container; only the name still applies. */
export function getNarrationFile(filePath: string): StoredFile {
  return { directory: 'narration', fileName: filePath.slice(filePath.lastIndexOf('/') + 1) };
}
