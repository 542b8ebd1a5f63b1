import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import type { NarrationController } from '@/systems/narration/narrationController';
import type { Slide } from '@/types/entities';
import type { RouteParameters } from '@/types/routes';
import { getCaptionDraftKey, getTagDraftKey } from '@/utils/draftKeys';

export type SlideCommands = ReturnType<typeof useSlideCommands>;

/** What the menu and the "Photo unavailable" notice can do with the displayed slide. */
export function useSlideCommands(slide: Slide, narration: NarrationController) {
  const { copyActions, drafts, openShow, photoImport, removal, slideActions, toasts } = useStores();
  const navigation = useNavigation<NativeStackNavigationProp<RouteParameters, 'SlideEditor'>>();
  const { playShow } = useShowNavigation();
  const draftKeys = [getCaptionDraftKey(slide.id), getTagDraftKey(slide.id)];

  /** A copy or a playback must include these edits, and a later write would end the Undo offer. */
  async function finishEdits(): Promise<void> {
    await Promise.all([narration.stopAudio(), ...draftKeys.map(drafts.finishDraft)]);
  }

  async function setAsCover(): Promise<void> {
    if (await slideActions.setCover(slide.id)) {
      toasts.showToast({ message: 'Cover changed' });
    }
  }

  async function duplicateSlide(): Promise<void> {
    await finishEdits();
    const copyId = await copyActions.duplicateSlide(slide.id);
    if (copyId) {
      navigation.setParams({ slideId: copyId });
      toasts.showToast({ message: 'Slide duplicated' });
    }
  }

  async function replacePhoto(): Promise<void> {
    await narration.stopAudio();
    await photoImport.replaceSlidePhoto(slide);
  }

  async function playFromSlide(): Promise<void> {
    await finishEdits();
    const showId = openShow.getShowId();
    if (showId) {
      await playShow(showId, slide.id);
    }
  }

  async function removeSlide(): Promise<void> {
    await finishEdits();
    // Retrying a refused draft would end the Undo offer.
    draftKeys.forEach(drafts.discardDraft);
    const slideIds = openShow.getSlideIds();
    const index = slideIds.indexOf(slide.id);
    const neighborId = slideIds[index + 1] ?? slideIds[index - 1];
    if (neighborId) {
      navigation.setParams({ slideId: neighborId });
    } else {
      navigation.goBack();
    }
    removal.removeSlides([slide.id]);
  }

  return { setAsCover, duplicateSlide, replacePhoto, playFromSlide, removeSlide };
}
