/** `ShowEditor`, `SlideEditor` and `Player` display the open show; `useShowNavigation` opens it. */
export type RouteParameters = {
  ShowList: undefined;
  Search: undefined;
  ShowEditor: undefined;
  SlideEditor: { slideId: string };
  Player: { startSlideId?: string };
  Settings: undefined;
  Privacy: undefined;
  Paywall: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}

export function isShowRoute(name: string): boolean {
  return name === 'ShowEditor' || name === 'SlideEditor' || name === 'Player';
}
