import type * as en from '../en/holidays';

export const holidays: typeof en.holidays = {
  title: 'Festivos',
  previousYear: 'Año anterior',
  nextYear: 'Año siguiente',
  wholeCompany: 'Toda la empresa',
  name: 'Nombre',
  namePlaceholder: 'Por ejemplo, «Año Nuevo»',
  date: 'Fecha',
  scope: 'Se aplica a',
  recountNotice: 'Los permisos que incluyan un festivo se recalculan y se avisa a esas personas.',
  empty: {
    title: 'No hay festivos en {{year}}',
    message: 'Los festivos no se descuentan de las vacaciones. Añádelos o importa un calendario.',
  },
  add: {
    action: 'Añadir festivo',
    title: 'Nuevo festivo',
    submit: 'Añadir festivo',
    success: 'Festivo añadido',
    removeShifts_one: 'Quitar el turno de ese día',
    removeShifts_other: 'Quitar los {{count, number}} turnos de ese día',
    removeShiftsHint: 'Se avisa a quienes pierdan un turno.',
  },
  edit: {
    title: 'Festivo',
    success: 'Festivo guardado',
    remove: 'Eliminar festivo',
    removeTitle: '¿Eliminar {{name}}?',
    removeMessage:
      'El {{date, date}} pasará a ser un día normal. Los permisos que lo incluyan se recalculan y se avisa a esas personas.',
    removeConfirm: 'Eliminar',
    removed: 'Festivo eliminado',
  },
  import: {
    action: 'Importar',
    title: 'Importar festivos',
    chooseFile: 'Elegir un archivo de calendario',
    fileHint: 'Un archivo .ics de hasta 1 MB',
    chooseAnother: 'Elegir otro archivo',
    days: 'Desmarca lo que no sea festivo',
    alreadyAdded: 'Ya añadido',
    monthClosed: 'Mes cerrado',
    removeShifts: 'Quitar los turnos de esos días',
    submitEmpty: 'Añadir festivos',
    submit_one: 'Añadir {{count}} festivo',
    submit_other: 'Añadir {{count}} festivos',
    success_one: '{{count}} festivo añadido',
    success_other: '{{count}} festivos añadidos',
  },
};

export const holidaysViolations: typeof en.holidaysViolations = {
  calendar_empty: 'Este calendario no tiene eventos en {{year}}. Elige otro año u otro archivo.',
  calendar_invalid:
    'No se puede leer este calendario. Vuelve a descargarlo o exportarlo como archivo .ics.',
  calendar_not_utf8: 'Este archivo no es texto UTF-8. Vuelve a exportarlo como .ics en UTF-8.',
  calendar_too_complex:
    'Un evento de este calendario se repite demasiado o en una fecha que no existe. Quítalo y vuelve a intentarlo.',
  calendar_too_large: 'El archivo supera 1 MB. Exporta un calendario solo con los festivos.',
  holiday_exists: 'El {{date, date}} ya es festivo.',
};
