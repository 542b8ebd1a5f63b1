import { useEffect, useState } from 'react';
import { getTagKey, normalizeTagName } from '@/utils/tagName';
import { useStores } from './useStores';

const MAX_SUGGESTION_COUNT = 8;

/** The most used tags that contain `text`. Tags of other locked shows are never among them. */
export function useTagSuggestions(text: string, excludedNames: readonly string[] = []): string[] {
  const { showAccess } = useStores();
  const [names, setNames] = useState<string[]>([]);

  useEffect(() => {
    showAccess.getAccessibleTagNames().then(setNames);
  }, [showAccess]);

  const key = getTagKey(normalizeTagName(text));
  return names
    .filter((name) => !excludedNames.includes(name) && getTagKey(name).includes(key))
    .slice(0, MAX_SUGGESTION_COUNT);
}
