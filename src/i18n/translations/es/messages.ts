import type * as en from '../en/messages';

export const messages: typeof en.messages = {
  title: 'Mensajes',
  hr: 'RR. HH.',
  conversation: 'Conversación',
  messageHr: 'Escribir a RR. HH.',
  writeMessage: 'Escribir un mensaje',
  send: 'Enviar',
  attach: 'Adjuntar un archivo',
  sending: 'Enviando…',
  stillSending: 'Aún se está enviando. No cierres la app.',
  sent: 'Enviado',
  read: 'Leído {{time}}',
  newMessage: 'Nuevo mensaje',
  fromHrPreview: 'RR. HH.: {{preview}}',
  inactiveEmployee: 'Esta persona está desactivada y no puede leer mensajes nuevos.',
  inbox: 'Buzón de RR. HH.',
  notSent: {
    offline: 'No tienes conexión y no se ha enviado. Vuelve a enviarlo cuando la recuperes.',
    reconnected: 'Ya tienes conexión. Vuelve a enviar tu mensaje.',
    failed: 'No se ha enviado. {{reason}}',
  },
  discard: {
    title: '¿Salir sin enviar?',
    message: 'Tu mensaje no se ha enviado y puede perderse.',
    confirm: 'Salir',
    cancel: 'Quedarme',
  },
  empty: {
    title: 'Aún no hay mensajes.',
    employee: 'Pregunta por tu nómina, tu contrato o tus días libres. Solo lo lee RR.\u00a0HH.',
    hr: 'Escribe el primer mensaje. Solo lo leen esta persona y RR.\u00a0HH.',
    inbox: 'Cuando alguien escriba a RR.\u00a0HH., verás aquí la conversación.',
  },
};
