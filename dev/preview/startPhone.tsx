import { flushSync } from 'react-dom';
import type { Root } from 'react-dom/client';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { App } from '@/App';
import { createFakeServices } from '../fakeServices';
import { applySeed, SCENARIO_NAMES } from '../seed/scenarios';
import { PREVIEW_READY_EVENT } from './previewHandle';
import { SystemOverlay } from './SystemOverlay';
import { getFileUrl, prepareSampleImages } from './sampleImageUrls';
import './phone.css';

/** Long enough to see an import's progress line. */
const COPY_DURATION_MS = 150;

/** Fills this window with the app, on fakes configured by `scenario`, `platform` and `fontScale`. */
export async function startPhone(root: Root, query: URLSearchParams): Promise<void> {
  const platform = query.get('platform') === 'android' ? 'android' : 'ios';
  const scenario = SCENARIO_NAMES.find((name) => name === query.get('scenario')) ?? 'sample';
  const fontScale = Number(query.get('fontScale')) || 1;

  const [fakes] = await Promise.all([
    createFakeServices({ platform, wasmUrl }),
    prepareSampleImages(),
    ...[...document.fonts].map((font) => font.load()),
  ]);
  await applySeed(fakes, { scenario, ...window.previewSeed });

  const { fileSystem } = fakes;
  fileSystem.getUri = (file) =>
    getFileUrl(file.fileName, fileSystem.getFile(fileSystem.getPath(file)));
  fakes.photoLibrary.copyDurationMs = COPY_DURATION_MS;
  fakes.accessibility.fontScale = fontScale;
  document.documentElement.style.fontSize = `${16 * fontScale}px`;

  addEventListener('keydown', (event) => event.key === 'Escape' && fakes.backButton.press(), {
    // A text input stops the event before it bubbles.
    capture: true,
  });

  function launch() {
    const services = fakes.startProcess();
    flushSync(() => root.render(null));
    root.render(
      <>
        <App services={services} />
        <SystemOverlay fakes={fakes} />
      </>,
    );
  }

  launch();
  window.preview = { fakes, relaunch: launch };
  frameElement?.dispatchEvent(new Event(PREVIEW_READY_EVENT));
}
