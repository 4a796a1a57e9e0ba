const [width, height] = (process.env.WHORL_VIEWPORT ?? '390x844')
  .split('x')
  .map(Number);

export const VIEWPORT = { width, height };
export const FONT_SCALE = Number(process.env.WHORL_FONT_SCALE ?? 1);
export const OUTPUT_DIRECTORY = process.env.WHORL_OUTPUT_DIRECTORY ?? 'out';

/** A preview that is already running. When it is set, Playwright starts no server. */
export const EXTERNAL_PREVIEW_URL = process.env.WHORL_PREVIEW_URL;

export const TIME_ZONE = 'Europe/London';
/** A Friday. */
export const DEFAULT_NOW = '2027-01-08T10:00';
