import { PDFDocument } from 'pdf-lib';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { PdfViewerProps } from '@/ports/files';

/** Draws nothing, but parses the file, so a page count proves that a whole PDF arrived. */
export function FakePdfViewer({ uri, style, onPageChange, onError }: PdfViewerProps): ReactNode {
  const loadDocument = useEffectEvent(async (dataUri: string) => {
    try {
      const document = await PDFDocument.load(dataUri, { ignoreEncryption: true });
      if (document.isEncrypted) onError('password_protected');
      else onPageChange({ pageNumber: 1, pageCount: document.getPageCount() });
    } catch {
      onError('damaged');
    }
  });
  useEffect(() => void loadDocument(uri), [uri]);
  return <View style={style} />;
}
