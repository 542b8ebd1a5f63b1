import { useCallback, useState } from 'react';
import { SCENARIO_NAMES } from '../seed/scenarios';
import { FakeControls } from './FakeControls';
import { PREVIEW_READY_EVENT, type PreviewHandle } from './previewHandle';
import { SelectField } from './SelectField';
import './desktop.css';

const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  'small phone': { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};
const SCREEN_NAMES = Object.keys(SCREEN_SIZES) as (keyof typeof SCREEN_SIZES)[];

/** A change to one of these query parameters reloads the page. The first option is the default. */
const QUERY_FIELDS = [
  { name: 'scenario', label: 'Scenario', options: SCENARIO_NAMES },
  { name: 'platform', label: 'Platform', options: ['ios', 'android'] },
  { name: 'fontScale', label: 'Text size', options: ['1', '1.35', '2'] },
] as const;

function getQueryWith(name: string, value: string): string {
  const query = new URLSearchParams(location.search);
  query.set(name, value);
  return `?${query}`;
}

export function DesktopPage() {
  const [preview, setPreview] = useState<PreviewHandle>();
  const [screenName, setScreenName] = useState<keyof typeof SCREEN_SIZES>('phone');
  const [colorScheme, setColorScheme] = useState(
    matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  );

  const connectPhone = useCallback((iframe: HTMLIFrameElement | null) => {
    iframe?.addEventListener(PREVIEW_READY_EVENT, () => {
      window.preview = iframe.contentWindow?.preview;
      setPreview(window.preview);
    });
  }, []);

  return (
    <main className="desktop">
      <iframe
        ref={connectPhone}
        title="Phone"
        src={getQueryWith('frame', 'none')}
        style={{ ...SCREEN_SIZES[screenName], colorScheme }}
      />
      <aside aria-label="Preview controls">
        <h1>Stillroom preview</h1>
        <p>The real app on a simulated phone. Audio is silent, and Escape is the back button.</p>
        {preview && <FakeControls {...preview} />}
        <section>
          <h2>Preview</h2>
          {QUERY_FIELDS.map(({ name, label, options }) => (
            <SelectField
              key={name}
              label={label}
              options={options}
              value={new URLSearchParams(location.search).get(name) ?? options[0]}
              onChange={(value) => location.assign(getQueryWith(name, value))}
            />
          ))}
          <SelectField
            label="Screen"
            options={SCREEN_NAMES}
            value={screenName}
            onChange={(value) => setScreenName(value)}
          />
          <SelectField
            label="Theme"
            options={['dark', 'light']}
            value={colorScheme}
            onChange={setColorScheme}
          />
        </section>
      </aside>
    </main>
  );
}
