import { createRoot } from 'react-dom/client';
import { Preview } from './Preview.jsx';

// Equal to the breakpoint in panel.css, which covers a window that is resized later.
const MIN_PANEL_WINDOW_WIDTH = 800;

const appUrl = `/app.html${window.location.search}`;

if (window.innerWidth < MIN_PANEL_WINDOW_WIDTH) {
  window.location.replace(appUrl);
} else {
  createRoot(document.getElementById('preview')).render(<Preview appUrl={appUrl} />);
}
