import {
  type ExportedFile,
  type ExportLanguage,
  XLSX_MIME_TYPE,
} from '@larkshift/domain/spreadsheets/exportedFile';
import writeExcelFile, { type Cell } from 'write-excel-file/universal-single-thread';

/** These empty rows are formatted as text, so that Excel keeps the zeros of a number like 0042. */
const PREFORMATTED_ROW_COUNT = 1000;

interface TemplateText {
  fileName: string;
  employeeSheet: string;
  helpSheet: string;
  columns: [name: string, help: string][];
}

const TEMPLATE_TEXTS: Record<ExportLanguage, TemplateText> = {
  en: {
    fileName: 'employees.xlsx',
    employeeSheet: 'Employees',
    helpSheet: 'Help',
    columns: [
      ['Full name', 'Required. For example, Lucía Moreno.'],
      ['E-mail', 'Required. The invitation goes here, and the person signs in with it.'],
      ['Employee ID', 'Required, and different for each person. For example, 0042.'],
      ['Position', 'Optional.'],
      ['Department', 'Optional.'],
      ['Work center', 'Optional. The name of a work center that you have added in Larkshift.'],
      ['Manager', 'Optional. The e-mail, employee ID or name of someone here or in Larkshift.'],
      [
        'Role',
        'Employee, Manager or HR. If empty: Manager for someone with a team, else Employee.',
      ],
      ['Vacation days', 'Per year, in steps of 0.5. If empty: 22.'],
      ['Working days', 'For example, Mon-Fri or Mon, Wed, Sat. If empty: Mon-Fri.'],
    ],
  },
  es: {
    fileName: 'empleados.xlsx',
    employeeSheet: 'Empleados',
    helpSheet: 'Ayuda',
    columns: [
      ['Nombre completo', 'Obligatorio. Por ejemplo, Lucía Moreno.'],
      ['Correo electrónico', 'Obligatorio. Recibe la invitación y sirve para iniciar sesión.'],
      ['Número de empleado', 'Obligatorio y distinto para cada persona. Por ejemplo, 0042.'],
      ['Puesto', 'Opcional.'],
      ['Departamento', 'Opcional.'],
      ['Centro de trabajo', 'Opcional. El nombre de un centro que ya hayas añadido en Larkshift.'],
      ['Responsable', 'Opcional. Correo, número o nombre de alguien de esta hoja o de Larkshift.'],
      [
        'Rol',
        'Empleado, Responsable o RR. HH. Vacío: Responsable si tiene equipo; si no, Empleado.',
      ],
      ['Días de vacaciones', 'Al año, en pasos de 0,5. Vacío: 22.'],
      ['Días laborables', 'Por ejemplo, L-V o lun, mié, sáb. Vacío: L-V.'],
    ],
  },
};

/** The examples are on a second sheet, where they cannot be imported by mistake. */
export async function writeImportTemplate(language: ExportLanguage): Promise<ExportedFile> {
  const { fileName, employeeSheet, helpSheet, columns } = TEMPLATE_TEXTS[language];
  const header = columns.map(([name]): Cell => ({ value: name, fontWeight: 'bold' }));
  const emptyRow = columns.map((): Cell => ({ type: String, format: '@' }));
  const content = await writeExcelFile([
    {
      sheet: employeeSheet,
      data: [header, ...Array.from({ length: PREFORMATTED_ROW_COUNT }, () => emptyRow)],
      columns: columns.map(() => ({ width: 24 })),
      stickyRowsCount: 1,
    },
    { sheet: helpSheet, data: columns, columns: [{ width: 24 }, { width: 90 }] },
  ]).toArrayBuffer();
  return {
    name: fileName,
    mimeType: XLSX_MIME_TYPE,
    base64: Buffer.from(content).toString('base64'),
  };
}
