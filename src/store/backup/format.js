import { z } from 'zod';
import { historySchema } from '../../domain/historySchema';

export const BACKUP_VERSION = 1;
export const MANIFEST_NAME = 'whorl-backup.json';
export const MAX_BACKUP_BYTE_COUNT = 2_000_000_000;
export const MAX_ENTRY_BYTE_COUNT = 32_000_000;

export const manifestSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  localDate: z.iso.date(),
  disclaimerAcceptedAt: z.iso.datetime(),
  // Files that the history refers to but that were already absent from the phone.
  missingPaths: z.array(z.string()),
  history: historySchema,
});

/** A file that cannot be restored, or a history too large to back up. */
export class BackupError extends Error {
  /** @param {'unrecognised' | 'truncated' | 'corrupt' | 'encrypted' | 'newer' | 'oversized'} reason */
  constructor(reason, message) {
    super(message);
    this.reason = reason;
  }
}

/** Lists each file that `history` refers to once. */
export function listHistoryPaths({ scans, importedPhotos }) {
  const photos = [
    ...scans.flatMap(scan => Object.values(scan.photos)),
    ...importedPhotos,
  ];
  const results = scans.flatMap(scan => Object.values(scan.results ?? {}));
  const paths = [
    ...photos.flatMap(photo => [photo.path, photo.thumbnailPath]),
    ...results.map(result => result.coverageMapPath).filter(Boolean),
  ];
  return [...new Set(paths)];
}

export function assertByteCount(name, byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw new BackupError(
      'oversized',
      `${name} has ${byteCount} bytes; the limit is ${maxByteCount}`,
    );
  }
}
