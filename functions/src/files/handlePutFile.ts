import type { putFileContract } from '@larkshift/domain/files/contracts';
import type { z } from 'zod';

import { deleteUnreferencedUploads } from './deleteUnreferencedUploads';
import type { FileContext } from './fileStore';

export async function handlePutFile(
  context: FileContext,
  { base64 }: z.output<typeof putFileContract.input>,
): Promise<z.input<typeof putFileContract.output>> {
  const content = Buffer.from(base64, 'base64');
  const url = await context.fileStore.put({
    content,
    usage: 'attachment',
    uploadedBy: context.caller.id,
    uploadedAt: context.now,
  });
  await deleteUnreferencedUploads(context);
  return { url, sizeBytes: content.length };
}
