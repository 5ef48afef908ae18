import type * as en from '../en/timesheets';

export const timesheets: typeof en.timesheets = {
  title: 'Hojas de horas',
  search: 'Buscar por nombre o número',
  endSearch: 'Cerrar la búsqueda',
  toFix: 'Por resolver antes de cerrar',
  firstBlockers: '{{listedCount}} de {{blockerCount, number}}',
  people: 'Horas por persona',
  closed: 'Este mes está cerrado. Sus totales son definitivos.',
  closing:
    'Este mes se está cerrando. Si el aviso no desaparece, RR.\u00a0HH. puede cerrarlo de nuevo o reabrirlo.',
  empty: {
    title: 'No hay hojas de horas este mes',
    message: 'Cada persona aparece desde el mes en que se incorpora. Prueba con un mes posterior.',
  },
  totals: {
    worked: 'trabajadas',
    scheduled: 'previstas este mes',
    difference: 'frente a lo previsto',
    ready_one: '{{readyCount, number}} de 1 persona lista para la nómina',
    ready_other: '{{readyCount, number}} de {{count, number}} personas listas para la nómina',
  },
  blockers: {
    missing_clock_out: 'Sin salida',
    open_session: 'Sigue trabajando',
    pending_correction: 'Corrección pendiente',
    pending_leave: 'Permiso pendiente',
  },
  row: {
    figures: '{{workedText}} trabajadas, {{differenceText}} frente a lo previsto',
    scheduled: '{{minutes, duration}} previstas',
    blocked: 'Por resolver',
    flagged_one: '1 día por revisar',
    flagged_other: '{{count}} días por revisar',
    leaver: 'Ya no está',
  },
  export: {
    action: 'Exportar',
    title: 'Exportar {{month, month}}',
    draft: 'El mes sigue abierto y las cifras pueden cambiar. El archivo se marca como borrador.',
    share: 'Compartir archivo',
    formats: {
      xlsx: { title: 'Libro de Excel', description: 'Totales por persona y detalle de cada día' },
      csv_summary: {
        title: 'Resumen en CSV',
        description: 'Una fila por persona, para el programa de nóminas',
      },
      csv_detail: { title: 'CSV por días', description: 'Cada día, con su centro y actividad' },
    },
  },
  close: {
    action: 'Cerrar mes',
    notEnded: 'Podrás cerrar este mes cuando termine.',
    title: '¿Cerrar {{month, month}}?',
    message:
      'Se guardan los totales de todos tal como están. Los fichajes, correcciones, permisos, turnos y festivos de este mes no podrán cambiar salvo que lo reabras.',
    confirm: 'Cerrar y guardar totales',
    done: 'Has cerrado {{month, month}}.',
  },
  reopen: {
    action: 'Reabrir',
    title: '¿Reabrir {{month, month}}?',
    message:
      'Los totales podrán cambiar y dejar de coincidir con lo que exportaste. El motivo queda en el registro de actividad.',
    reason: 'Motivo',
    confirm: 'Reabrir el mes',
    done: 'Has reabierto {{month, month}}.',
  },
};

export const timesheetsViolations: typeof en.timesheetsViolations = {
  month_close_superseded:
    'Otra persona acaba de cerrar o reabrir {{month, month}}. Comprueba su estado antes de volver a intentarlo.',
  month_has_blockers:
    'Aún no se puede cerrar {{month, month}}. Revisa primero «Por resolver antes de cerrar».',
  month_not_ended: 'Podrás cerrar {{month, month}} cuando termine.',
};
