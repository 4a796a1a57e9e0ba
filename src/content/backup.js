export const BACKUP_FAILURES = {
  oversized: {
    title: 'Your history is too large',
    message:
      'A backup can hold up to 2 GB. Delete some photos or scans you no longer need, then try again.',
  },
  storage: {
    title: 'The backup wasn’t saved',
    message:
      'Whorl couldn’t create or share the file. Check that your phone has free space, then try again.',
  },
};

export const RESTORE_FAILURES = {
  unrecognised: {
    title: 'This isn’t a Whorl backup',
    message: 'Look for a ZIP file whose name starts with “whorl-backup”.',
  },
  truncated: {
    title: 'This backup is incomplete',
    message:
      'Part of the file is missing. Download or copy it again, and let it finish.',
  },
  corrupt: {
    title: 'This backup is damaged',
    message:
      'Some of its contents can’t be read. Try another copy or an earlier backup.',
  },
  encrypted: {
    title: 'This backup has a password',
    message: 'Unzip it with your password, then zip it again without one.',
  },
  newer: {
    title: 'This backup needs a newer Whorl',
    message: 'It was made with a later version. Update Whorl, then try again.',
  },
  oversized: {
    title: 'This file is too large',
    message:
      'A Whorl backup is at most 2 GB. Check that you chose the right file.',
  },
  storage: {
    title: 'The backup wasn’t restored',
    message:
      'Whorl couldn’t copy it to this phone. Check that your phone has free space, then try again.',
  },
};
