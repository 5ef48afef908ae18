import type { ReactNode } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '@/ports/files';

const MAX_ZOOM_SCALE = 5;

export function NativePdfViewer({ uri, style, onPageChange, onError }: PdfViewerProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      style={style}
      trustAllCerts={false}
      maxScale={MAX_ZOOM_SCALE}
      onLoadComplete={(pageCount) => onPageChange({ pageNumber: 1, pageCount })}
      onPageChanged={(pageNumber, pageCount) => onPageChange({ pageNumber, pageCount })}
      // Both platforms report "Password required or incorrect password."
      onError={({ message }) =>
        onError(/password/i.test(message) ? 'password_protected' : 'damaged')
      }
    />
  );
}
