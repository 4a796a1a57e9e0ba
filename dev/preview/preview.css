@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: Roboto, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take up no width. */
* {
  scrollbar-width: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  color: white;
  pointer-events: none;
}

.status-bar {
  inset: 0 8% auto 10%;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 14px;
  font-weight: 600;
}

/* Generated content, so that a test's text query cannot match it. */
.status-bar::before {
  content: attr(data-time);
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
