import { createRoot } from 'react-dom/client';
import '../global.css';
import './preview/base.css';

const MIN_PANEL_WINDOW_WIDTH = 700;

const query = new URLSearchParams(location.search);
const root = createRoot(document.getElementById('root') as HTMLElement);

// The app measures the window, so the desktop page hosts it in an iframe with `frame=none`.
if (query.get('frame') === 'none' || innerWidth < MIN_PANEL_WINDOW_WIDTH) {
  const { startPhone } = await import('./preview/startPhone');
  await startPhone(root, query);
} else {
  const { DesktopPage } = await import('./preview/DesktopPage');
  root.render(<DesktopPage />);
}
