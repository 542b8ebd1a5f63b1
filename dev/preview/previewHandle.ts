import type { FakeServices } from '../fakeServices';
import type { Seed } from '../seed/scenarios';

/** What the panel and the browser tests use to drive the phone. */
export interface PreviewHandle {
  fakes: FakeServices;
  /** Kills the app and starts it again on the same data. */
  relaunch(): void;
}

/** The phone dispatches this on its iframe once `window.preview` is set. */
export const PREVIEW_READY_EVENT = 'previewready';

declare global {
  interface Window {
    preview?: PreviewHandle;
    /** A browser test sets this before the page loads, to override the scenario's data. */
    previewSeed?: Seed;
  }
}
