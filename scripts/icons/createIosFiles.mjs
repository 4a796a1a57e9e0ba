import { darkColors, lightColors } from '../../src/theme/colors.js';
import {
  renderDarkIcon,
  renderIcon,
  renderLaunchLogo,
} from './renderImages.mjs';

// Xcode derives every smaller icon from this size.
const ICON_SIZE = 1024;
const DARK_APPEARANCES = [{ appearance: 'luminosity', value: 'dark' }];

function formatContents(contents) {
  const info = { author: 'xcode', version: 1 };
  return `${JSON.stringify({ ...contents, info }, null, 2)}\n`;
}

function describeIcon(filename, appearances) {
  const size = `${ICON_SIZE}x${ICON_SIZE}`;
  return { appearances, filename, idiom: 'universal', platform: 'ios', size };
}

function describeColor(hexColor, appearances) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(byte => `0x${byte}`);
  const components = { alpha: '1.000', red, green, blue };
  return {
    appearances,
    color: { 'color-space': 'srgb', components },
    idiom: 'universal',
  };
}

/** The contents of the asset catalogue, by path. */
export async function createIosFiles() {
  return {
    // The App Store rejects an icon with an alpha channel.
    'AppIcon.appiconset/icon.png': await renderIcon(ICON_SIZE)
      .removeAlpha()
      .toBuffer(),
    'AppIcon.appiconset/icon-dark.png':
      await renderDarkIcon(ICON_SIZE).toBuffer(),
    'AppIcon.appiconset/Contents.json': formatContents({
      images: [
        describeIcon('icon.png'),
        describeIcon('icon-dark.png', DARK_APPEARANCES),
      ],
    }),
    'LaunchLogo.imageset/logo@2x.png': await renderLaunchLogo(2).toBuffer(),
    'LaunchLogo.imageset/logo@3x.png': await renderLaunchLogo(3).toBuffer(),
    'LaunchLogo.imageset/Contents.json': formatContents({
      images: ['2x', '3x'].map(scale => ({
        filename: `logo@${scale}.png`,
        idiom: 'universal',
        scale,
      })),
    }),
    'LaunchBackground.colorset/Contents.json': formatContents({
      colors: [
        describeColor(lightColors.hero),
        describeColor(darkColors.hero, DARK_APPEARANCES),
      ],
    }),
  };
}
