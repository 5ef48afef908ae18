import Papa from 'papaparse';

import { handleExportPayroll } from '../../functions/src/payrollExport/handleExportPayroll';
import { MONTH } from './payrollMonth';

export async function exportPayrollFile(hrContext, format, language: 'en' | 'es' = 'en') {
  const file = await handleExportPayroll(hrContext, { month: MONTH, format, language });
  return { ...file, content: Buffer.from(file.base64, 'base64') };
}

export async function exportCsvRecords(hrContext, format) {
  const { content } = await exportPayrollFile(hrContext, format);
  const options = { header: true, skipEmptyLines: true };
  return Papa.parse<Record<string, string>>(content.toString(), options).data;
}
