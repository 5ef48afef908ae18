import type * as en from '../en/history';

export const history: typeof en.history = {
  flags: {
    missing_clock_out: 'Sin salida',
    pending_correction: 'Corrección pendiente',
    rejected_events: 'No aceptado',
    no_entries: 'Sin fichajes',
    long_day: 'Más de 12 h',
    short_rest: 'Descanso menor de 11 h',
    corrected: 'Corregido',
    clocks_changed: 'Cambio de hora',
    offline: 'Enviado sin conexión',
    device_clock_skew: 'Hora del móvil errónea',
    outside_geofence: 'Fuera del centro',
    no_location: 'Sin ubicación',
    mock_location: 'Ubicación simulada',
  },
};
