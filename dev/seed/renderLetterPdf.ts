import { PDFDocument, PageSizes, rgb, StandardFonts } from 'pdf-lib';

export const PDF_MARGIN = 56;
export const PDF_COLORS = {
  text: rgb(0.06, 0.07, 0.1),
  muted: rgb(0.37, 0.4, 0.45),
  accent: rgb(0.04, 0.28, 0.45),
  fill: rgb(0.93, 0.95, 0.97),
  onAccent: rgb(1, 1, 1),
};

export interface Letter {
  issuer: string;
  title: string;
  /** The text of each page. A blank line separates paragraphs. */
  pages: string[];
}

/** Returns A4 pages under a letterhead. The standard fonts cover Latin-1 text only. */
export async function renderLetterPdf({ issuer, title, pages }: Letter): Promise<PDFDocument> {
  const document = await PDFDocument.create();
  document.setTitle(title);
  const font = await document.embedFont(StandardFonts.Helvetica);
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  const [width, height] = PageSizes.A4;

  for (const text of pages) {
    const page = document.addPage(PageSizes.A4);
    const headerStyle = { x: PDF_MARGIN, color: PDF_COLORS.onAccent };
    page.drawRectangle({ x: 0, y: height - 110, width, height: 110, color: PDF_COLORS.accent });
    page.drawText(issuer, { ...headerStyle, y: height - 56, size: 24, font: boldFont });
    page.drawText(title, { ...headerStyle, y: height - 82, size: 14, font });
    const bodyStyle = { x: PDF_MARGIN, size: 13, lineHeight: 20, color: PDF_COLORS.text, font };
    page.drawText(text, { ...bodyStyle, y: height - 156, maxWidth: width - 2 * PDF_MARGIN });
  }
  return document;
}
