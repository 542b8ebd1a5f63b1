import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { isShowRoute, type RouteParameters } from '@/types/routes';
import { formatCount } from '@/utils/format';
import { useStores } from './useStores';

interface NewRoute {
  name: keyof RouteParameters;
  params?: object;
}

/** Every route into a show. Each authenticates if the show is locked and not already open. */
export function useShowNavigation() {
  const { copyActions, openShow, showAccess, subscription, toasts } = useStores();
  // The container's reference stays valid for a toast action that outlives its screen.
  const navigation = useContext(NavigationContainerRefContext);

  return useMemo(() => {
    async function openRoute(showId: string, route: NewRoute): Promise<boolean> {
      const wasOpen = openShow.getShowId() === showId;
      if (!navigation || !(await showAccess.loadShow(showId))) {
        return false;
      }
      const keptRoutes = (navigation.getRootState()?.routes ?? [])
        .filter(({ name }) => name !== route.name && (wasOpen || !isShowRoute(name)))
        .map(({ key, name, params }) => ({ key, name, params }));
      navigation.resetRoot({ index: keptRoutes.length, routes: [...keptRoutes, route] });
      return true;
    }

    function openEditor(showId: string): Promise<boolean> {
      return openRoute(showId, { name: 'ShowEditor' });
    }

    async function openSlideEditor(showId: string, slideId: string): Promise<void> {
      if (await subscription.requireEntitlement()) {
        await openRoute(showId, { name: 'SlideEditor', params: { slideId } });
      }
    }

    async function playShow(showId: string, startSlideId?: string): Promise<void> {
      if (await subscription.requireEntitlement()) {
        await openRoute(showId, { name: 'Player', params: { startSlideId } });
      }
    }

    /** Shows `message` with an action that opens the show. */
    function showOpenToast(showId: string, message: string): void {
      toasts.showToast({ message, action: { label: 'Open', run: () => openEditor(showId) } });
    }

    async function groupByTag(tagName: string): Promise<void> {
      const show = await copyActions.groupByTag(tagName);
      if (show) {
        const description = show.isLocked ? 'New locked show' : 'New show';
        const slideCount = formatCount(show.slideCount, 'slide');
        showOpenToast(show.id, `${description} '${show.title}' with ${slideCount}`);
      }
    }

    return { openEditor, openSlideEditor, playShow, showOpenToast, groupByTag };
  }, [copyActions, navigation, openShow, showAccess, subscription, toasts]);
}
