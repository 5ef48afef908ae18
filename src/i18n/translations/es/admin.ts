import type * as en from '../en/admin';

export const admin: typeof en.admin = {
  needsYou: 'Requiere tu atención',
  company: 'Empresa',
  toFix: '{{count, number}} por resolver',
  presence: {
    working: 'trabajando',
    on_break: 'en pausa',
    not_in: 'sin fichar',
    on_leave: 'ausentes',
  },
  links: {
    approvals: 'Aprobaciones',
    messages: 'Mensajes',
    timesheets: 'Hojas de horas',
    employees: 'Empleados',
    shifts: 'Turnos',
    documents: 'Documentos',
    centers: 'Centros de trabajo',
    holidays: 'Festivos',
    settings: 'Ajustes',
    activityLog: 'Registro de actividad',
  },
  setup: {
    title: 'Configura tu empresa',
    progress: '{{doneCount}} de {{stepCount}} pasos hechos',
    details: 'Código {{code}} · {{timezone}}',
    skip: 'Luego',
    remaining: 'Termina la configuración',
    steps: {
      details: { title: 'Datos de la empresa' },
      center: { title: 'Añadir un centro de trabajo', description: 'Donde ficha la plantilla' },
      employees: {
        title: 'Invitar a empleados',
        description: 'Uno a uno o con una hoja de cálculo',
      },
      holidays: { title: 'Añadir festivos', description: 'No descuentan vacaciones' },
      shifts: { title: 'Asignar turnos', description: 'Una vez o cada semana' },
    },
  },
};
