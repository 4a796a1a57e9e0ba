const IGNORED_MESSAGES = [
  // Failures that a test causes on purpose.
  /Injected fault in/,
  /^Failed to load resource.*\/api\//,
  /^WebSocket connection to/,
  // Notices from libraries about running on the web.
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /^BackHandler is not supported on web/,
  // Victory passes this phone-only prop to every SVG shape.
  /^React does not recognize the .* accessibilityHint /,
];

/** Returns a set that grows with the page's uncaught errors, console errors and warnings. */
export function collectConsoleProblems(page, expectedMessage) {
  const ignoredMessages = IGNORED_MESSAGES.concat(expectedMessage ?? []);
  const problems = new Set();

  function addProblem(text) {
    if (!ignoredMessages.some(pattern => pattern.test(text))) {
      problems.add(text);
    }
  }

  page.on('pageerror', error => addProblem(error.stack || error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      addProblem(`${message.text()} (${message.location().url})`);
    }
  });
  return problems;
}
