export const REQUEST_TIMEOUT_MS = 30_000;
export const INITIAL_BACKOFF_MS = 2_000;
export const MAX_BACKOFF_MS = 60_000;

export const PHOTO_MAX_EDGE = 1024;
export const THUMBNAIL_MAX_EDGE = 384;
