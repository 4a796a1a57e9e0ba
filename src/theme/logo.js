const STRAND_COUNT = 7;

/** The hair whorl: one strand, repeated at each angle around the centre of `viewBox`. */
export const LOGO = {
  viewBox: '-50 -50 100 100',
  strandPath: 'M 7 -5 C 17 -17 12 -37 -9 -44',
  angles: Array.from(
    { length: STRAND_COUNT },
    (_, index) => (index * 360) / STRAND_COUNT,
  ),
};
