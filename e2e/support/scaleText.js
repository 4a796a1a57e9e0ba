/**
 * Runs in the page. Enlarges its text as the phone's text size setting does,
 * which react-native-web does not implement.
 */
export function scaleText(fontScale) {
  // react-native-web keeps these props out of the DOM, so they are read from React's tree.
  function findProp(element, name) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    let fiber = element[fiberKey];
    while (fiber && fiber.memoizedProps?.[name] === undefined) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps[name];
  }

  // Nested text inherits its size, so every size is read before any is changed.
  const texts = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] span'),
  ]
    .filter(
      element =>
        !element.dataset.isScaled &&
        findProp(element, 'allowFontScaling') !== false,
    )
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });

  for (const { element, fontSize, lineHeight } of texts) {
    const scale = Math.min(
      fontScale,
      findProp(element, 'maxFontSizeMultiplier') || Infinity,
    );
    element.dataset.isScaled = true;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}
