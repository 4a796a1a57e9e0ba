import { createRoot } from 'react-dom/client';
import { controls } from '../preview/stores';
import PreviewPage from './PreviewPage';

export function startPanel(rootElement) {
  // The object URLs of the chosen photo files expire with this page.
  window.addEventListener('pagehide', () =>
    controls.setState({ cameraPhotoUrls: {} }),
  );
  createRoot(rootElement).render(<PreviewPage />);
}
