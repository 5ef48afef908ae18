import type * as en from '../en/account';

export const account: typeof en.account = {
  employeeId: 'N.º de empleado',
  department: 'Departamento',
  center: 'Centro de trabajo',
  manager: 'Responsable',
  manageCompany: 'Gestionar la empresa',
  timesheets: 'Hojas de horas',
  language: 'Idioma',
  languages: { en: 'English', es: 'Español' },
  signedInAs: 'Sesión iniciada en {{company}} como {{email}}',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Se borrarán de este teléfono los documentos guardados y los recordatorios.',
    unsentTitle_one: 'Tienes {{count}} fichaje sin enviar',
    unsentTitle_other: 'Tienes {{count}} fichajes sin enviar',
    unsentMessage:
      'Lo que no se ha enviado se queda en este teléfono hasta que vuelvas a iniciar sesión aquí. Pasadas 12 horas necesitarás una corrección.',
    confirm: 'Sí, cerrar sesión',
    confirmUnsent: 'Cerrar sesión de todos modos',
    cancel: 'Mantener la sesión',
  },
  password: {
    title: 'Cambiar contraseña',
    formTitle: 'Contraseña',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    confirmation: 'Repite la contraseña nueva',
    submit: 'Guardar contraseña',
    changed: 'Contraseña cambiada',
    requirements: {
      length: 'Al menos 8 caracteres',
      letter: 'Una letra',
      digit: 'Un número',
    },
    met: '{{requirement}}, cumplido',
    unmet: '{{requirement}}, pendiente',
  },
  lock: {
    prompt: 'Desbloquear Larkshift',
    greeting: 'Sesión bloqueada de {{name}}',
    footnote: 'Para usar la contraseña necesitas conexión.',
    notRecognized: 'No se ha desbloqueado. Reinténtalo o usa tu contraseña.',
    unlockWithPassword: 'Desbloquear con contraseña',
    unlockWith: {
      face_id: 'Desbloquear con Face ID',
      touch_id: 'Desbloquear con Touch ID',
      fingerprint: 'Desbloquear con huella',
      face: 'Desbloquear con tu cara',
      unknown: 'Desbloqueo biométrico',
    },
    offer: {
      message:
        'Protege tus nóminas y mensajes. Larkshift lo pedirá al abrirse y tras 5 minutos fuera de la app. Puedes cambiarlo en Perfil.',
      accept: 'Activar',
      decline: 'Ahora no',
    },
  },
  reminders: {
    title: 'Recordatorios',
    footer:
      'Llegan aunque la app esté cerrada y respetan tus permisos aprobados. Los cambios de turno se aplican la próxima vez que abras la app.',
    settings: {
      shift_start: {
        label: 'Antes del turno',
        description: '{{minutes}} minutos antes, si no has fichado la entrada',
      },
      shift_end: {
        label: 'Después del turno',
        description: '{{minutes}} minutos después, si no has fichado la salida',
      },
    },
    notifications: {
      shift_start: {
        title: 'Tu turno empieza pronto ({{time}})',
        body: 'Acuérdate de fichar la entrada.',
      },
      shift_end: {
        title: 'Tu turno ha terminado ({{time}})',
        body: 'Si ya has acabado, ficha la salida.',
      },
    },
  },
};

export const accountViolations: typeof en.accountViolations = {
  password_mismatch: 'Las dos contraseñas no coinciden.',
  password_unchanged: 'Elige una contraseña distinta de la actual.',
  password_too_weak: 'Usa al menos 8 caracteres, con una letra y un número.',
  wrong_password: 'Esa no es tu contraseña actual.',
};
