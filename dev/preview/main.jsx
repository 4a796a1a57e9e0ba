import { createRoot } from 'react-dom/client';
import PreviewPage from '../panel/PreviewPage';
import { startApp } from './startApp';
import './preview.css';

const MIN_PANEL_WINDOW_WIDTH = 820;

const rootElement = document.getElementById('root');

// A wide window shows the panel, whose phone-sized frame loads this page again.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  createRoot(rootElement).render(<PreviewPage />);
} else {
  startApp(rootElement);
}
