import type * as en from '../en/team';

export const team: typeof en.team = {
  title: 'Equipo',
  week: 'Semana',
  month: 'Mes',
  previousWeek: 'Semana anterior',
  nextWeek: 'Semana siguiente',
  allCenters: 'Todos los centros',
  noCenter: 'Sin centro',
  search: 'Buscar personas',
  page: 'Página {{pageNumber}}',
  previousPage: 'Página anterior',
  nextPage: 'Página siguiente',
  workingNow: '{{workingCount}} de {{memberCount}} trabajando',
  workingOnPage: '{{workingCount}} trabajando en esta página',
  startsAt: 'Entra {{time}}',
  clockedInAt: 'Entró {{time}}',
  until: 'hasta el {{date, date}}',
  presenceTitle: 'Ahora mismo',
  presence: {
    working: 'Trabajando',
    on_break: 'En pausa',
    not_in: 'Sin fichar',
    on_leave: 'Ausente',
    clocked_out: 'Ya ha salido',
  },
  nobody: {
    working: 'Nadie está trabajando ahora',
    on_break: 'Nadie está en pausa',
    not_in: 'Nadie llega tarde',
    on_leave: 'Nadie está ausente hoy',
  },
  updatesLive: 'Esta lista se actualiza con cada fichaje.',
  empty: {
    team: {
      title: 'Aún no tienes a nadie a tu cargo',
      message: 'Cuando RR. HH. añada personas a tu equipo, verás aquí sus turnos.',
    },
    center: {
      title: 'No hay nadie en este centro',
      message: 'Elige otro centro u otras fechas.',
    },
  },
};
