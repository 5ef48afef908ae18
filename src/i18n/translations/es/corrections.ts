import type * as en from '../en/corrections';

export const corrections: typeof en.corrections = {
  title: 'Corrección',
  request: 'Solicitar una corrección',
  file: 'Registrar una corrección',
  send: 'Enviar para aprobación',
  sent: 'Corrección enviada',
  saveForEmployee: 'Guardar corrección',
  savedForEmployee: 'Corrección guardada',
  onBehalf: 'Para {{name}}. Cuenta de inmediato, y se le avisa de que la has registrado tú.',
  recordedOn: 'Registrado el {{day}}',
  shift: 'Turno {{times}}',
  noShift: 'Sin turno',
  corrected: 'Cómo debería quedar',
  date: 'Fecha',
  start: 'Inicio',
  startsOn: 'Empieza el',
  end: 'Fin',
  nextDay: 'Día siguiente',
  previousDay: 'Día anterior',
  sameDay: 'Mismo día',
  break: 'Pausa',
  breakStart: 'Inicio de la pausa {{number}}',
  breakEnd: 'Fin de la pausa {{number}}',
  addBreak: 'Añadir una pausa',
  removeBreak: 'Quitar la pausa {{number}}',
  didNotWork: 'No trabajó',
  voidOwn: 'No trabajé',
  reason: 'Motivo',
  reasonPlaceholder: '¿Qué ocurrió?',
  result:
    'Una vez aprobada, este día contará {{minutes, duration}}. Tus fichajes originales se conservan.',
  resultOnBehalf: 'Este día contará {{minutes, duration}}. Los fichajes originales se conservan.',
  comparison: {
    recorded: 'Registrado',
    requested: 'Solicitado',
    unavailable: 'No se han cargado las horas registradas.',
  },
};

export const correctionsViolations: typeof en.correctionsViolations = {
  correction_already_pending: 'Ya hay una corrección del {{date, date}} pendiente de aprobación.',
  correction_break_outside: 'Cada pausa debe quedar entre el inicio y el fin.',
  correction_breaks_overlap: 'Hay dos pausas que se solapan.',
  correction_end_before_start: 'El fin debe ser posterior al inicio.',
  correction_in_future: 'Una corrección no puede terminar en el futuro.',
  correction_nothing_to_void: 'Este día no tiene fichajes que anular.',
  correction_open_session: 'La jornada de este día sigue abierta. Ficha primero la salida.',
  correction_overlap: 'Estas horas se solapan con las contadas el {{date, date}}.',
  correction_reason_required: 'Explica por qué hay que corregir este día.',
  correction_too_long: 'Una corrección puede abarcar {{maxHours}} horas como máximo.',
  correction_unsent_events:
    'Este día tiene fichajes sin enviar. Ficha la salida y vuelve a conectarte primero.',
  correction_wrong_date:
    'Las horas deben ser del {{date, date}}, del día anterior o del siguiente.',
};
