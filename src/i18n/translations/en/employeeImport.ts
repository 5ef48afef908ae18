export const employeeImport = {
  title: 'Import employees',
  intro: {
    title: 'Add everyone at once',
    message:
      'Choose an Excel or CSV file with one person per row. You see a preview before anyone is created.',
    required: 'Required columns',
    requiredColumns: 'Name, e-mail and employee ID',
    optional: 'Optional columns',
    optionalColumns:
      'Position, department, work center, manager, role, vacation days and working days',
    template: 'Get the template',
    limits:
      'Column names can be in English or Spanish. Up to {{maxRowCount, number}} rows and {{maxSizeMb}} MB.',
  },
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  preview: {
    problemCount_one: '1 problem to fix. Correct the file and choose it again. Nobody was created.',
    problemCount_other:
      '{{count, number}} problems to fix. Correct the file and choose it again. Nobody was created.',
    newCount_one: '1 person is ready to import.',
    newCount_other: '{{count, number}} people are ready to import.',
    existingCount_one: '1 person is already in Larkshift and stays unchanged.',
    existingCount_other: '{{count, number}} people are already in Larkshift and stay unchanged.',
    defaultAllowance_one: '1 person has no vacation days in the file and gets {{days}}.',
    defaultAllowance_other:
      '{{count, number}} people have no vacation days in the file and get {{days}}.',
    allowance: '{{days, number}} vacation days',
    ignoredColumns: 'Columns not imported: {{columnNames}}',
    problems: 'Problems',
    people: 'New people',
    row: 'Row {{rowNumber}}',
    cell: 'Row {{rowNumber}} · {{columnName}}',
    manager: 'Reports to {{name}}',
    nobodyNewTitle: 'Nobody new',
    nobodyNewMessage: 'Everyone in this file is already in Larkshift.',
    submit_one: 'Import 1 person',
    submit_other: 'Import {{count, number}} people',
  },
  creating: 'Creating accounts: {{doneCount, number}} of {{totalCount, number}}',
  done: {
    title_one: '1 person imported',
    title_other: '{{count, number}} people imported',
    message:
      'Each person sets a password from their invitation, then signs in with the code {{code}}.',
    viewEmployees: 'View employees',
  },
  exit: {
    title: 'Leave while importing?',
    message:
      'The import continues while the app is open, but you won’t see if it fails. To finish it later, choose the same file again: nobody is created twice.',
    confirm: 'Leave',
    cancel: 'Stay',
  },
  invites: {
    sending: 'Sending invitations: {{doneCount, number}} of {{totalCount, number}}',
    sent_one: '1 invitation sent.',
    sent_other: '{{count, number}} invitations sent.',
    unsent_one: '1 invitation hasn’t been sent yet.',
    unsent_other: '{{count, number}} invitations haven’t been sent yet.',
    quotaReached:
      'The e-mail limit was reached. The accounts are saved: come back later, or tomorrow, to send the rest.',
    resend: 'Send remaining invitations',
  },
  problems: {
    ambiguous_manager: '“{{value}}” matches more than one person. Use the manager’s e-mail.',
    converted_value:
      'The spreadsheet turned this into “{{value}}”. Format the column as text and type it again.',
    duplicate_column: 'Two columns have this name. Remove or rename one.',
    duplicate_value: '“{{value}}” is also on row {{otherRowNumber}}.',
    email_in_use: '{{value}} already has an account outside your company. Use another address.',
    employee_no_in_use: 'Someone with another e-mail already has the employee ID “{{value}}”.',
    error_value:
      'This cell shows “{{value}}” instead of a value. Fix the formula, or type the value.',
    extra_cells:
      '“{{value}}” is past the last column. Put quotes around values that contain a comma or semicolon.',
    invalid_allowance: '“{{value}}” isn’t a number of days from 0 to 366, in steps of 0.5.',
    invalid_email: '“{{value}}” isn’t an e-mail address.',
    invalid_role: '“{{value}}” isn’t a role. Use Employee, Manager or HR.',
    invalid_weekdays: '“{{value}}” isn’t clear. Write days like Mon-Fri or Mon, Wed, Sat.',
    manager_cycle: 'The reporting line through “{{value}}” goes round in a circle.',
    manager_not_eligible: '“{{value}}” has to be an active manager or HR administrator.',
    missing_email_column: 'There is no e-mail column. Add one named “E-mail”.',
    missing_employee_no_column: 'There is no employee ID column. Add one named “Employee ID”.',
    missing_name_column: 'There is no name column. Add one named “Full name”.',
    required: 'This can’t be empty.',
    too_long: '“{{value}}” is too long.',
    unknown_center: 'There is no work center named “{{value}}”. Add it first, or fix the name.',
    unknown_manager: 'The manager “{{value}}” is neither in this file nor in Larkshift.',
  },
};

export const employeeImportViolations = {
  import_header_missing:
    'We couldn’t find the column names. The file needs a row with Full name, E-mail and Employee ID, as in the template.',
  import_multiple_sheets:
    'Several sheets list people ({{sheetNames}}). Keep only the one to import.',
  import_no_rows: 'There is nobody under the column names in this file.',
  import_not_utf8:
    'This file isn’t saved as UTF-8, so names could be garbled. In Excel, choose Save As and pick “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
  import_too_large: 'This file is over {{maxSizeMb}} MB. Remove unused columns, or split it.',
  import_too_many_rows:
    'This file has {{rowCount, number}} rows and the limit is {{maxRowCount, number}}. Split it into smaller files.',
  import_unclosed_quote:
    'Row {{rowNumber}} has a stray quotation mark. Remove it, or save the file as .xlsx.',
  import_unreadable_workbook:
    'We couldn’t open this workbook. Save it again as “Excel Workbook (.xlsx)” and retry.',
  import_workbook_too_large:
    'This workbook holds too much data (over {{maxSizeMb}} MB once opened). Copy the list of people into a new workbook.',
};
