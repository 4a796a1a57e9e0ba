/** The theme's colour tokens as CSS custom properties: `primary` becomes `--primary`. */
export function createColorVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors)
      .filter(([, color]) => typeof color === 'string')
      .map(([name, color]) => [`--${name}`, color]),
  );
}
