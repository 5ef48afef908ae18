import type * as en from '../en/notifications';

export const notifications: typeof en.notifications = {
  title: 'Notificaciones',
  unreadLabel: '{{label}}, {{count}} sin leer',
  unread: 'Sin leer',
  markAllRead: 'Marcar todas como leídas',
  today: 'Hoy',
  yesterday: 'Ayer',
  empty: {
    title: 'Aún no hay notificaciones.',
    message: 'Aquí verás las respuestas a tus solicitudes, los documentos y los cambios de turno.',
  },
  titles: {
    request_pending: 'Nueva solicitud por revisar',
    request_approved: 'Solicitud aprobada',
    request_declined: 'Solicitud rechazada',
    request_filed: 'Solicitud en tu nombre',
    leave_shortened: 'Permiso acortado',
    leave_revoked: 'Permiso revocado',
    leave_recounted: 'Días recalculados',
    document_added: 'Nuevo documento',
    shifts_changed: 'Tus turnos han cambiado',
    message_received: 'Nuevo mensaje',
  },
  bodies: {
    request_pending: '{{employeeName}} · {{category}}',
    request_approved: '{{category}}: han aprobado tu solicitud.',
    request_declined: '{{category}}: ábrela para ver el motivo.',
    request_filed: '{{category}}: la ha presentado {{filedByName}}.',
    leave_shortened: '{{category}}: tu permiso termina antes.',
    leave_revoked: '{{category}}: tu permiso ya no está aprobado.',
    leave_recounted: '{{category}}: tu solicitud cuenta ahora {{days}}.',
    document_added: '{{title}}',
    message_received: '{{senderName}} te ha escrito.',
  },
  shiftChanges: {
    added: 'Tienes turnos nuevos a partir del {{startDate, date}}.',
    edited: 'Revísalos a partir del {{startDate, date}}.',
    removed: 'Se han quitado turnos a partir del {{startDate, date}}.',
  },
  prompt: {
    allow: 'Activar las notificaciones',
    openSettings: 'Activar las notificaciones en Ajustes',
    topics: {
      general: 'Entérate de respuestas, documentos y cambios de turno.',
      requests: 'Entérate en cuanto respondan a tu solicitud.',
      messages: 'Entérate cuando te respondan.',
      reminders: 'Te recordaremos que fiches la entrada y la salida.',
    },
  },
};
