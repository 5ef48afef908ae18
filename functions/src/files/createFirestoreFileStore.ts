import { FILE_MIME_TYPES } from '@larkshift/domain/files/storedFile';
import { fromStoredFields, toStoredFields } from '@larkshift/domain/records/storedFields';
import { type DocumentReference, type Firestore, GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

import { detectFileType } from './detectFileType';
import type { FileStore } from './fileStore';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_SIZE_BYTES = 900 * 1024;

const metadataSchema = z.object({
  usage: z.enum(['attachment', 'document']),
  uploadedBy: z.string(),
  uploadedAt: z.number(),
  mimeType: z.enum(FILE_MIME_TYPES),
  sizeBytes: z.number(),
});

function listChunkReferences(file: DocumentReference, sizeBytes: number): DocumentReference[] {
  const length = Math.ceil(sizeBytes / CHUNK_SIZE_BYTES);
  return Array.from({ length }, (_, index) => file.collection('chunks').doc(String(index)));
}

async function loadMetadata(
  file: DocumentReference,
): Promise<z.infer<typeof metadataSchema> | null> {
  const storedFields = (await file.get()).data();
  return storedFields ? metadataSchema.parse(fromStoredFields(storedFields)) : null;
}

/** Keeps a file's metadata in files/{url} and its content in files/{url}/chunks/{index}. */
export function createFirestoreFileStore(db: Firestore): FileStore {
  const files = db.collection('files');
  return {
    async put({ content, ...upload }) {
      const metadata = { ...upload, mimeType: detectFileType(content), sizeBytes: content.length };
      const file = files.doc();
      // The metadata comes first, so that cleanup finds the chunks of an interrupted upload.
      await file.create(toStoredFields({ ...metadata, isTemporary: true }));
      // One batch of all chunks would exceed Firestore's request size limit.
      for (const [index, chunk] of listChunkReferences(file, content.length).entries()) {
        const offset = index * CHUNK_SIZE_BYTES;
        await chunk.create({ data: content.subarray(offset, offset + CHUNK_SIZE_BYTES) });
      }
      return file.id;
    },

    async get(url) {
      const metadata = await loadMetadata(files.doc(url));
      if (!metadata) return null;
      const { sizeBytes, ...fields } = metadata;
      const chunks = await db.getAll(...listChunkReferences(files.doc(url), sizeBytes));
      if (!chunks.every((chunk) => chunk.exists)) return null;
      return { ...fields, content: Buffer.concat(chunks.map((chunk) => chunk.get('data'))) };
    },

    async delete(url) {
      const file = files.doc(url);
      const metadata = await loadMetadata(file);
      if (!metadata) return;
      // The metadata goes last, so that an interrupted deletion can be repeated.
      for (const chunk of listChunkReferences(file, metadata.sizeBytes)) await chunk.delete();
      await file.delete();
    },

    async setTemporary(url, isTemporary) {
      try {
        await files.doc(url).update({ isTemporary });
      } catch (error) {
        if (!z.object({ code: z.literal(GrpcStatus.NOT_FOUND) }).safeParse(error).success) {
          throw error;
        }
      }
    },

    async listTemporary({ uploadedBy, uploadedBefore, limit }) {
      const snapshot = await files
        .where('uploadedBy', '==', uploadedBy)
        .where('isTemporary', '==', true)
        .where('uploadedAt', '<', new Date(uploadedBefore))
        .orderBy('uploadedAt')
        .limit(limit)
        .get();
      return snapshot.docs.map((file) => file.id);
    },
  };
}
