import type * as en from '../en/shifts';

export const shifts: typeof en.shifts = {
  list: 'Lista',
  calendar: 'Calendario',
  hoursThisWeek: '{{minutes, duration}} esta semana',
  noneThisWeek: 'Sin horas esta semana',
  todayAndNext: 'Hoy y próximos',
  endsNextDay: 'termina al día siguiente',
  noShift: 'Sin turno',
  pendingLeave: 'Pendiente',
  halfDay: 'Medio día',
  empty: {
    title: 'Aún no hay turnos asignados.',
    message: 'Cuando RR. HH. planifique tus turnos, aparecerán aquí y recibirás un aviso.',
  },
  marks: { day: 'Día', night: 'Noche', leave: 'Ausencia', holiday: 'Festivo' },
};

export const shiftsViolations: typeof en.shiftsViolations = {
  shift_copy_same_week: 'Elige otra semana de destino.',
  shift_employee_inactive: 'La cuenta de {{name}} está desactivada y no puede recibir turnos.',
  shift_overlap: 'Se solapa con otro turno del {{date, date}}.',
  shift_repeat_empty: 'Ninguno de los días elegidos cae entre estas fechas.',
  shift_repeat_too_long:
    'Los turnos se repiten un año como máximo, hasta el {{date, date}} de {{year}}.',
  shift_theoretical_time: 'El descanso debe ser más corto que el turno.',
  shift_zero_length: 'El turno no puede terminar a la misma hora a la que empieza.',
};
