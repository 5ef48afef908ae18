import type * as en from '../en/employees';

export const employees: typeof en.employees = {
  title: 'Empleados',
  search: 'Buscar por nombre o número',
  groups: {
    active: 'En activo',
    not_signed_in: 'Sin acceder',
    managers: 'Responsables y RR.\u00a0HH.',
    deactivated: 'Cuenta desactivada',
  },
  badges: { invited: 'Sin acceder', manager: 'Responsable', hr: 'RR.\u00a0HH.' },
  emptyGroups: {
    active: {
      title: 'Aún no trabaja nadie aquí',
      message: 'Elige este centro como el habitual de alguien y aparecerá aquí.',
    },
    not_signed_in: {
      title: 'Todos han iniciado sesión',
      message: 'Las personas que invites estarán aquí hasta que entren por primera vez.',
    },
    managers: {
      title: 'Aún no hay responsables',
      message: 'Edita a una persona y cambia su rol a Responsable.',
    },
    deactivated: {
      title: 'No hay cuentas desactivadas',
      message: 'Quienes dejan la empresa quedan aquí, con sus horas y documentos.',
    },
  },
  invite: 'Invitar a alguien',
  import: 'Importar de Excel o CSV',
  shareCode: {
    title: 'Compartir el código',
    subtitle: '{{code}}, con instrucciones',
    text: '{{company}} usa Larkshift para fichajes, turnos, vacaciones y nóminas.\n\n1. Abre el correo que te hemos enviado y elige una contraseña. Si no te ha llegado, pide otro enlace en la pantalla de inicio de sesión.\n2. Abre la aplicación Larkshift.\n3. Inicia sesión con el código de empresa {{code}}, tu correo de trabajo y tu contraseña.',
  },
  picker: {
    more: 'Ver más',
    selectAll: 'Elegir a todos',
    clear: 'Quitar selección',
    selectedCount_one: '{{count, number}} persona elegida',
    selectedCount_other: '{{count, number}} personas elegidas',
  },
  fields: {
    fullName: 'Nombre completo',
    email: 'Correo de trabajo',
    employeeNo: 'N.º de empleado',
    position: 'Puesto',
    department: 'Departamento',
    role: 'Rol',
    manager: 'Responsable',
    center: 'Centro habitual',
    workWeekdays: 'Días laborables',
    annualLeaveDays: 'Días de vacaciones al año',
  },
  roleDescriptions: {
    employee: 'Ficha y consulta sus turnos, solicitudes y documentos.',
    manager: 'Además ve los horarios de su equipo y resuelve sus solicitudes.',
    hr: 'Gestiona toda la empresa, incluidas las nóminas.',
  },
  form: {
    editTitle: 'Editar datos',
    send: 'Enviar invitación',
    sent: 'Invitación enviada',
    saved: 'Cambios guardados',
    mailFailed: 'La cuenta está lista, pero el correo no ha salido. Abre su ficha para reenviarlo.',
    emailHint: 'Enviaremos aquí un enlace para elegir contraseña.',
    employeeNoHint: 'Se usa al exportar horas y para asignar las nóminas.',
    optional: 'Opcional',
    accessSection: 'Rol y equipo',
    noManager: 'Sin responsable',
    noManagerHint: 'Sin responsable, las solicitudes van a RR.\u00a0HH.',
    weekdaysHint: 'Las ausencias solo cuentan en estos días.',
    weekdayRequired: 'Elige al menos un día.',
    allowanceHint: 'Se aplica desde este año. Los anteriores no cambian.',
    recountNotice: 'Sus ausencias de hoy en adelante se volverán a contar con estos cambios.',
  },
  reportsReleased_one:
    '{{count, number}} persona se quedará sin responsable y sus solicitudes irán a RR.\u00a0HH.',
  reportsReleased_other:
    '{{count, number}} personas se quedarán sin responsable y sus solicitudes irán a RR.\u00a0HH.',
  person: {
    title: 'Ficha',
    edit: 'Editar',
    invitedOn: 'Se le invitó el {{date}} y aún no ha iniciado sesión.',
    deactivatedOn: 'Cuenta desactivada el {{date}}. Se conservan sus horas y documentos.',
    resendInvite: 'Reenviar invitación',
    sendPasswordLink: 'Enviar enlace de contraseña',
    linkSent: 'Enlace enviado a {{email}}',
    recordsSection: 'Registros',
    onBehalfSection: 'En su nombre',
    detailsSection: 'Datos',
    accountSection: 'Cuenta',
  },
  links: {
    hours: 'Horas',
    requests: 'Solicitudes y saldo',
    documents: 'Documentos',
    messages: 'Mensajes',
    fileLeave: 'Registrar una ausencia',
    fileCorrection: 'Registrar una corrección',
    shifts: 'Turnos',
  },
  changeEmail: {
    title: 'Cambiar correo',
    notice:
      'Se cerrará la sesión de {{name}}, que recibirá en la nueva dirección un enlace para elegir otra contraseña.',
    saved: 'Correo cambiado',
  },
  deactivate: {
    action: 'Desactivar cuenta',
    confirm: 'Desactivar',
    title: '¿Desactivar a {{name}}?',
    message: 'Perderá el acceso al momento. Se conservan sus horas, solicitudes y documentos.',
    removeShifts: 'Quitar sus próximos turnos',
    done: 'Se ha desactivado a {{name}}',
  },
  reactivate: { action: 'Reactivar cuenta', done: '{{name}} ya puede volver a entrar' },
};

export const employeesViolations: typeof en.employeesViolations = {
  email_in_use: '{{email}} ya tiene una cuenta. Usa otra dirección.',
  employee_no_in_use: '{{name}} ya tiene el número de empleado {{employeeNo}}.',
  last_hr_administrator:
    'La empresa necesita a alguien en activo que administre RR.\u00a0HH. Da antes ese rol a otra persona.',
  manager_not_eligible:
    'Para tener equipo, {{name}} debe estar en activo y ser responsable o de RR.\u00a0HH.',
  reporting_cycle: '{{name}} no puede ser su responsable: la jerarquía formaría un círculo.',
};
