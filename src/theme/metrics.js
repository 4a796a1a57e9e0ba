export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};

export const radii = {
  button: 12,
  photo: 12,
  card: 16,
  hero: 20,
  pill: 20,
  sheet: 20,
};

export const TOUCH_TARGET_SIZE = 48;

export const PHOTO_ASPECT_RATIO = 3 / 4;

export const shadows = {
  card: '0 1px 3px rgba(60, 45, 15, 0.08)',
  raised: '0 8px 20px rgba(0, 0, 0, 0.28)',
};

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 27, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};
