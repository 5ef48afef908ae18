import { SECOND_MS } from '@larkshift/domain/time/durations';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { type UnzipFileInfo, type Unzipped, unzipSync } from 'fflate';

import { runWithTimeout } from '../../parsing/runWithTimeout';

export const MAX_UNZIPPED_SIZE_MB = 30;

/** fflate keeps no byte beyond an entry's declared size, but still decodes them all. */
const UNZIP_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns the XML parts by path. It checks each part's declared size before it unzips the part. */
export function unzipWorkbook(content: Buffer): Unzipped {
  let totalSizeBytes = 0;
  const filter = ({ name, size, originalSize }: UnzipFileInfo): boolean => {
    if (!/\.(xml|rels)$/.test(name)) return false;
    totalSizeBytes += Math.max(size, originalSize);
    if (totalSizeBytes > MAX_UNZIPPED_SIZE_MB * 1024 * 1024) {
      throw new ViolationError('import_workbook_too_large', { maxSizeMb: MAX_UNZIPPED_SIZE_MB });
    }
    return true;
  };
  return runWithTimeout(() => unzipSync(content, { filter }), UNZIP_TIMEOUT_MS);
}
