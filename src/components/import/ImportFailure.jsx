import Banner from '../common/Banner';

const MESSAGES = {
  picker: 'Whorl couldn’t open your photos. Try again.',
  incomplete: 'Every photo needs a date and a zone.',
  save: 'The photos still listed weren’t imported. They may be damaged, or your phone may be out of space.',
};

/** Says why the last step of an import did not succeed, if it did not. */
export default function ImportFailure({ failure }) {
  return failure ? <Banner tone="error" message={MESSAGES[failure]} /> : null;
}
