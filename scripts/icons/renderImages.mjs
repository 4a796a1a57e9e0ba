import sharp from 'sharp';
import { lightColors } from '../../src/theme/colors.js';
import { LOGO } from '../../src/theme/logo.js';

export const STROKE_WIDTH = 7;
// The size of the logo in Splash.jsx, which continues the launch screen.
export const LAUNCH_LOGO_SIZE = 112;
// The logo's share of an icon's visible width.
export const ICON_LOGO_SCALE = 0.72;

function drawLogo(scale) {
  const strands = LOGO.angles.map(
    angle => `<path d="${LOGO.strandPath}" transform="rotate(${angle})"/>`,
  );
  return `<g transform="scale(${scale})" fill="none" stroke="${lightColors.heroAccent}"
    stroke-width="${STROKE_WIDTH}" stroke-linecap="round">${strands.join('')}</g>`;
}

function renderSvg(size, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${LOGO.viewBox}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png();
}

export function renderLaunchLogo(scale) {
  return renderSvg(LAUNCH_LOGO_SIZE * scale, drawLogo(1));
}

/** `cornerRadius` is a percentage of `size`. */
export function renderIcon(size, cornerRadius = 0) {
  const background = `<rect x="-50" y="-50" width="100" height="100"
    rx="${cornerRadius}" fill="${lightColors.hero}"/>`;
  return renderSvg(size, background + drawLogo(ICON_LOGO_SCALE));
}

/** iOS supplies the background of a dark icon. */
export function renderDarkIcon(size) {
  return renderSvg(size, drawLogo(ICON_LOGO_SCALE));
}
