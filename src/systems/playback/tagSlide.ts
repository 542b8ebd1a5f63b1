import type { Stores } from '@/systems/stores';
import { normalizeTagName } from '@/utils/tagName';

/** Tags a slide from the player, by touch or by voice, and confirms that with a toast. */
export async function tagSlide(stores: Stores, slideId: string, tagName: string): Promise<void> {
  const { openShow, slideActions, toasts } = stores;
  // A locked show can close during the write, and its tag must not appear on another screen.
  if ((await slideActions.addTag([slideId], tagName)) && openShow.getSlide(slideId)) {
    toasts.showToast({ message: `Tagged '${normalizeTagName(tagName)}'` });
  }
}
