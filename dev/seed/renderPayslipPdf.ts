import type { Employee } from '@larkshift/domain/employees/employee';
import { type PDFDocument, StandardFonts } from 'pdf-lib';

import { formatMonth } from '@/i18n/formatters';

import { PDF_COLORS, PDF_MARGIN, renderLetterPdf } from './renderLetterPdf';

const BASE_SALARY_EUROS = { employee: 1650, manager: 2400, hr: 2300 };
const ROW_HEIGHT = 30;
const TABLE_TOP_Y = 570;
const TEXT_SIZE = 13;

const euroFormat = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'EUR' });

function listPayLines({ role }: Employee, period: string): [string, number, 'total'?][] {
  const overtimeHours = (Number(period.slice(5)) * 5) % 9;
  const grossPay = BASE_SALARY_EUROS[role] + 85 + overtimeHours * 14.5;
  const socialSecurity = Math.round(grossPay * 6.5) / 100;
  const incomeTax = Math.round(grossPay * 12) / 100;
  return [
    ['Base salary', BASE_SALARY_EUROS[role]],
    ['Transport allowance', 85],
    [`Overtime (${overtimeHours} h)`, overtimeHours * 14.5],
    ['Gross pay', grossPay, 'total'],
    ['Social security (6.5%)', -socialSecurity],
    ['Income tax (12%)', -incomeTax],
    ['Net pay', grossPay - socialSecurity - incomeTax, 'total'],
  ];
}

export async function renderPayslipPdf(
  issuer: string,
  employee: Employee,
  period: string,
): Promise<PDFDocument> {
  const { fullName, employeeNo, position, department } = employee;
  const document = await renderLetterPdf({
    issuer,
    title: `Payslip for ${formatMonth('en', period)}`,
    pages: [
      `${fullName}\nEmployee ID ${employeeNo}\n${position}, ${department}\n` +
        'Paid by bank transfer to the account ending in 4821',
    ],
  });
  const page = document.getPage(0);
  const width = page.getWidth() - 2 * PDF_MARGIN;
  const regularFont = await document.embedFont(StandardFonts.Helvetica);
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);

  for (const [index, [label, euros, isTotal]] of listPayLines(employee, period).entries()) {
    const y = TABLE_TOP_Y - index * ROW_HEIGHT;
    const font = isTotal ? boldFont : regularFont;
    const style = { y: y + 10, font, size: TEXT_SIZE, color: PDF_COLORS.text };
    const amount = euroFormat.format(euros);
    const amountX = PDF_MARGIN + width - 10 - font.widthOfTextAtSize(amount, TEXT_SIZE);
    if (isTotal) {
      page.drawRectangle({ x: PDF_MARGIN, y, width, height: ROW_HEIGHT, color: PDF_COLORS.fill });
    }
    page.drawText(label, { ...style, x: PDF_MARGIN + 10 });
    page.drawText(amount, { ...style, x: amountX });
  }
  page.drawText('Sample data. Ask HR about any figure on this payslip.', {
    x: PDF_MARGIN,
    y: PDF_MARGIN,
    size: 10,
    font: regularFont,
    color: PDF_COLORS.muted,
  });
  return document;
}
