/** The phone's locale as a BCP 47 tag, such as `en-GB`. */
export const LOCALE = new Intl.DateTimeFormat().resolvedOptions().locale;
