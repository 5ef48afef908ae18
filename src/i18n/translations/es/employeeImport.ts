import type * as en from '../en/employeeImport';

export const employeeImport: typeof en.employeeImport = {
  title: 'Importar empleados',
  intro: {
    title: 'Añade a todos de una vez',
    message:
      'Elige un archivo de Excel o CSV con una persona por fila. Verás una vista previa antes de crear a nadie.',
    required: 'Columnas obligatorias',
    requiredColumns: 'Nombre, correo y número de empleado',
    optional: 'Columnas opcionales',
    optionalColumns:
      'Puesto, departamento, centro de trabajo, responsable, rol, días de vacaciones y días laborables',
    template: 'Obtener la plantilla',
    limits:
      'Las columnas pueden estar en español o en inglés. Hasta {{maxRowCount, number}} filas y {{maxSizeMb}} MB.',
  },
  chooseFile: 'Elegir un archivo',
  chooseAnotherFile: 'Elegir otro archivo',
  preview: {
    problemCount_one:
      'Hay 1 problema. Corrige el archivo y vuelve a elegirlo. No se ha creado a nadie.',
    problemCount_other:
      'Hay {{count, number}} problemas. Corrige el archivo y vuelve a elegirlo. No se ha creado a nadie.',
    newCount_one: '1 persona lista para importar.',
    newCount_other: '{{count, number}} personas listas para importar.',
    existingCount_one: '1 persona ya está en Larkshift y no se modifica.',
    existingCount_other: '{{count, number}} personas ya están en Larkshift y no se modifican.',
    defaultAllowance_one: '1 persona no tiene días de vacaciones en el archivo y tendrá {{days}}.',
    defaultAllowance_other:
      '{{count, number}} personas no tienen días de vacaciones en el archivo y tendrán {{days}}.',
    allowance: '{{days, number}} días de vacaciones',
    ignoredColumns: 'Columnas que no se importan: {{columnNames}}',
    problems: 'Problemas',
    people: 'Personas nuevas',
    row: 'Fila {{rowNumber}}',
    cell: 'Fila {{rowNumber}} · {{columnName}}',
    manager: 'Responsable: {{name}}',
    nobodyNewTitle: 'No hay nadie nuevo',
    nobodyNewMessage: 'Todas las personas de este archivo ya están en Larkshift.',
    submit_one: 'Importar 1 persona',
    submit_other: 'Importar {{count, number}} personas',
  },
  creating: 'Creando cuentas: {{doneCount, number}} de {{totalCount, number}}',
  done: {
    title_one: '1 persona importada',
    title_other: '{{count, number}} personas importadas',
    message: 'Cada persona crea su contraseña desde el correo y entra con el código {{code}}.',
    viewEmployees: 'Ver empleados',
  },
  exit: {
    title: '¿Salir durante la importación?',
    message:
      'La importación sigue mientras la aplicación esté abierta, pero no verás si falla. Para terminarla más tarde, vuelve a elegir el mismo archivo: no se duplica a nadie.',
    confirm: 'Salir',
    cancel: 'Quedarme',
  },
  invites: {
    sending: 'Enviando invitaciones: {{doneCount, number}} de {{totalCount, number}}',
    sent_one: '1 invitación enviada.',
    sent_other: '{{count, number}} invitaciones enviadas.',
    unsent_one: 'Falta 1 invitación por enviar.',
    unsent_other: 'Faltan {{count, number}} invitaciones por enviar.',
    quotaReached:
      'Se ha alcanzado el límite de correos. Las cuentas están guardadas: vuelve más tarde, o mañana, para enviar el resto.',
    resend: 'Enviar las que faltan',
  },
  problems: {
    ambiguous_manager: '«{{value}}» coincide con varias personas. Usa el correo del responsable.',
    converted_value:
      'La hoja de cálculo lo ha convertido en «{{value}}». Da formato de texto a la columna y vuelve a escribirlo.',
    duplicate_column: 'Hay dos columnas con este nombre. Quita una o cámbiale el nombre.',
    duplicate_value: '«{{value}}» también está en la fila {{otherRowNumber}}.',
    email_in_use: '{{value}} ya tiene una cuenta fuera de tu empresa. Usa otra dirección.',
    employee_no_in_use: 'Alguien con otro correo ya tiene el número de empleado «{{value}}».',
    error_value:
      'Esta celda muestra «{{value}}» en lugar de un valor. Corrige la fórmula o escribe el valor.',
    extra_cells:
      '«{{value}}» queda después de la última columna. Pon entre comillas los valores con coma o punto y coma.',
    invalid_allowance: '«{{value}}» no es un número de días entre 0 y 366, en pasos de 0,5.',
    invalid_email: '«{{value}}» no es una dirección de correo.',
    invalid_role: '«{{value}}» no es un rol. Usa Empleado, Responsable o RR.\u00a0HH.',
    invalid_weekdays: '«{{value}}» no se entiende. Escribe los días como L-V o lun, mié, sáb.',
    manager_cycle: 'La cadena de responsables que pasa por «{{value}}» forma un círculo.',
    manager_not_eligible: '«{{value}}» debe estar en activo y ser responsable o de RR.\u00a0HH.',
    missing_email_column: 'Falta la columna del correo. Añade una llamada «Correo electrónico».',
    missing_employee_no_column:
      'Falta la columna del número de empleado. Añade una llamada «Número de empleado».',
    missing_name_column: 'Falta la columna del nombre. Añade una llamada «Nombre completo».',
    required: 'No puede estar vacío.',
    too_long: '«{{value}}» es demasiado largo.',
    unknown_center: 'No hay ningún centro llamado «{{value}}». Añádelo antes o corrige el nombre.',
    unknown_manager: 'El responsable «{{value}}» no está en este archivo ni en Larkshift.',
  },
};

export const employeeImportViolations: typeof en.employeeImportViolations = {
  import_header_missing:
    'No encontramos los nombres de las columnas. El archivo necesita una fila con Nombre completo, Correo electrónico y Número de empleado, como en la plantilla.',
  import_multiple_sheets:
    'Hay varias hojas con personas ({{sheetNames}}). Deja solo la que quieras importar.',
  import_no_rows: 'En este archivo no hay nadie debajo de los nombres de las columnas.',
  import_not_utf8:
    'Este archivo no está guardado en UTF-8 y los nombres podrían salir mal. En Excel, elige Guardar como y «CSV UTF-8» o «Libro de Excel (.xlsx)».',
  import_too_large: 'Este archivo supera los {{maxSizeMb}} MB. Quita columnas o divídelo.',
  import_too_many_rows:
    'Este archivo tiene {{rowCount, number}} filas y el límite es {{maxRowCount, number}}. Divídelo en varios.',
  import_unclosed_quote:
    'La fila {{rowNumber}} tiene unas comillas sueltas. Quítalas o guarda el archivo como .xlsx.',
  import_unreadable_workbook:
    'No hemos podido abrir este libro. Guárdalo de nuevo como «Libro de Excel (.xlsx)» y vuelve a intentarlo.',
  import_workbook_too_large:
    'Este libro contiene demasiados datos (más de {{maxSizeMb}} MB al abrirlo). Copia la lista de personas en un libro nuevo.',
};
