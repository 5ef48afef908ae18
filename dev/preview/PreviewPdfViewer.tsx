import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';
import { getDocument } from 'unpdf/pdfjs';

import type { PdfViewerProps } from '@/ports/files';

const RENDER_SCALE = 2;

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const data = await (await fetch(uri)).arrayBuffer();
  const pdf = await getDocument({ data, useSystemFonts: true }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.width = '100%';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  return canvases;
}

/** Draws the pages with PDF.js, because react-native-pdf has no browser build. */
export function PreviewPdfViewer({ uri, style, onPageChange, onError }: PdfViewerProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const showDocument = useEffectEvent(async (documentUri: string) => {
    try {
      const canvases = await renderPages(documentUri);
      containerRef.current?.replaceChildren(...canvases);
      onPageChange({ pageNumber: 1, pageCount: canvases.length });
    } catch (error) {
      onError(/password/i.test(String(error)) ? 'password_protected' : 'damaged');
    }
  });
  useEffect(() => void showDocument(uri), [uri]);
  return (
    <ScrollView style={style}>
      <div ref={containerRef} />
    </ScrollView>
  );
}
