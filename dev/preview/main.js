import './preview.css';

const MIN_PANEL_WINDOW_WIDTH = 820;

const rootElement = document.getElementById('root');

// A wide window shows the panel, whose phone-sized frame loads this page again.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  import('../panel/startPanel').then(({ startPanel }) =>
    startPanel(rootElement),
  );
} else {
  import('./startApp').then(({ startApp }) => startApp(rootElement));
}
