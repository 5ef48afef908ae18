import type * as en from '../en/clock';

export const clock: typeof en.clock = {
  greeting: 'Hola, {{name}}',
  statuses: {
    off: 'Fuera de jornada',
    working: 'Trabajando',
    on_break: 'En pausa',
    unknown: 'Sin actualizar',
  },
  workedToday: 'trabajado hoy',
  timerLabel: 'Hoy has trabajado {{minutes, duration}}',
  progress: {
    noShift: 'Hoy no tienes turno',
    notLoaded: 'No se han cargado tus turnos',
    onLeave: 'Hoy tienes permiso',
    startsIn: 'Empieza en {{minutes, duration}}',
    remaining: 'Quedan {{minutes, duration}}',
    complete: 'Jornada completa',
    overtime: '{{minutes, duration}} extra',
  },
  company: 'Empresa',
  center: 'Centro de trabajo',
  activity: 'Actividad',
  needsLocation: 'Requiere ubicación',
  actions: {
    in: 'Fichar entrada',
    break_start: 'Hacer pausa',
    break_end: 'Reanudar',
    out: 'Fichar salida',
  },
  events: {
    in: 'Entrada',
    break_start: 'Inicio de pausa',
    break_end: 'Fin de pausa',
    out: 'Salida',
  },
  break: 'Pausa',
  today: 'Hoy',
  dayTotal: '{{day}} · {{minutes, duration}}',
  history: 'Historial',
  empty: {
    title: 'Aún no has fichado',
    unknownTitle: 'No hay fichajes en este teléfono',
    withLocation: 'Comprobamos tu ubicación al fichar la entrada',
    withoutLocation: 'Aquí verás tus fichajes de hoy',
  },
  notLoaded: 'No se han cargado los fichajes de hoy. Aun así, puedes fichar.',
  saveFailed: 'El teléfono no ha podido guardar el fichaje y no se ha registrado. Reinténtalo.',
  unreadable:
    'No se han podido leer algunos fichajes guardados en este teléfono. Revisa tu historial y corrige los que falten.',
  offline: 'No tienes conexión. Puedes fichar y lo enviaremos al reconectar.',
  offlineUnsent_one: 'No tienes conexión. {{count}} fichaje guardado se enviará al reconectar.',
  offlineUnsent_other:
    'No tienes conexión. {{count}} fichajes guardados se enviarán al reconectar.',
  unreachable_one: 'El servidor no responde. {{count}} fichaje guardado.',
  unreachable_other: 'El servidor no responde. {{count}} fichajes guardados.',
  waitingToSend: 'Pendiente de envío',
  recordedOffline: 'Fichado sin conexión',
  notAccepted: 'No aceptado',
  rejectionAnnouncement: 'No se ha aceptado un fichaje.',
  notClockedIn: 'No has fichado la entrada.',
  refusalTitle: 'No se ha registrado',
  refusalAdvice: 'Revisa tu estado y reinténtalo. Si faltan horas, corrígelas en el historial.',
  acknowledge: 'Entendido',
  problems: {
    missingClockOut: 'Falta la salida',
    missingClockOutDetail: 'Hora de entrada: {{time}}. Indica cuándo saliste para que cuente.',
    correct: 'Solicitar corrección',
    correctLabel: 'Solicitar corrección del {{date, date}}',
    pending: 'Corrección pendiente de aprobar',
  },
  location: {
    checking: 'Buscando ubicación…',
    inside: 'En el centro de trabajo',
    outside: 'Fuera del centro (a {{distanceM, number}}\u00a0m)',
    outsideMessage:
      'Para fichar tienes que estar a menos de {{radiusM, number}}\u00a0m de {{centerName}}. No se ha registrado nada.',
    missing: 'Ubicación no disponible',
    meters: '{{distanceM, number}}\u00a0m',
    you: 'Tú',
    chooseCenter: 'Elegir otro centro',
    openSettings: 'Abrir Ajustes',
    failures: {
      denied: {
        title: 'Sin acceso a tu ubicación',
        message:
          'Tu empresa comprueba tu ubicación al fichar la entrada. Permite que Larkshift la use en Ajustes. No se ha registrado nada.',
      },
      approximate: {
        title: 'La ubicación precisa está desactivada',
        message:
          'Una ubicación aproximada no indica si estás en el trabajo. Activa la ubicación precisa para Larkshift en Ajustes. No se ha registrado nada.',
      },
      services_off: {
        title: 'La ubicación está desactivada',
        message:
          'Activa la ubicación en los Ajustes del teléfono para fichar. No se ha registrado nada.',
      },
      timeout: {
        title: 'No encontramos tu ubicación',
        message:
          'Acércate a una ventana o sal al exterior y reinténtalo. No se ha registrado nada.',
      },
      mocked: {
        title: 'Tu ubicación es simulada',
        message: 'Desactiva la app que la simula y reinténtalo. No se ha registrado nada.',
      },
    },
  },
};

export const clockViolations: typeof en.clockViolations = {
  clock_after_rejected_clock_out: 'No se aceptó una salida anterior.',
  clock_already_clocked_in: 'Ya habías fichado la entrada, quizá desde otro teléfono.',
  clock_already_on_break: 'Ya estabas en pausa.',
  clock_event_in_future: 'Se cambió la hora del teléfono antes de enviar este fichaje.',
  clock_event_out_of_order: 'Ya había un fichaje posterior.',
  clock_event_too_old: 'Nos llegó con más de 12 horas de retraso.',
  clock_inside_correction: 'Una corrección aprobada ya cubre esa hora.',
  clock_location_required: 'Tu empresa necesita tu ubicación para fichar la entrada.',
  clock_not_clocked_in: 'No hay una entrada registrada antes.',
  clock_not_on_break: 'No estabas en pausa.',
  clock_outside_geofence:
    'Estabas a {{distanceM, number}}\u00a0m de {{centerName}}. El límite es de {{radiusM, number}}\u00a0m.',
  clock_unknown_selection: 'El centro de trabajo o la actividad ya no existe.',
};
