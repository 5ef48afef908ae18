import type { Employee } from '@larkshift/domain/employees/employee';
import { removeFileExtension } from '@larkshift/domain/files/fileNames';
import type { AttachmentFields } from '@larkshift/domain/files/storedFile';

import { addFileStore } from '../../functions/src/files/addFileStore';
import { handlePutFile } from '../../functions/src/files/handlePutFile';
import { createCallerContext } from '../fixtures/context';
import { renderLetterPdf } from './renderLetterPdf';

interface SeedPdf {
  fileName: string;
  issuer: string;
  text: string;
}

/** Uploads a one-page PDF as `author`, who must also be the author of the referring record. */
export async function uploadSeedPdf(
  author: Employee,
  { fileName, issuer, text }: SeedPdf,
): Promise<AttachmentFields> {
  const pdf = await renderLetterPdf({
    issuer,
    title: removeFileExtension(fileName),
    pages: [text],
  });
  const { url, sizeBytes } = await handlePutFile(addFileStore(createCallerContext(author)), {
    base64: await pdf.saveAsBase64(),
  });
  return { attachmentUrl: url, attachmentName: fileName, attachmentSizeBytes: sizeBytes };
}
