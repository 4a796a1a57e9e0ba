import { createRoot } from 'react-dom/client';
import PreviewPage from './PreviewPage';

export function startPanel(rootElement) {
  createRoot(rootElement).render(<PreviewPage />);
}
