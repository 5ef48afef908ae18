import type * as en from '../en/files';

export const files: typeof en.files = {
  attach: {
    add: 'Añadir una foto o un PDF',
    hint: 'Opcional · hasta 10 MB',
    sizeHint: 'PDF, JPEG o PNG · hasta 10 MB',
    takePhoto: 'Hacer una foto',
    pickPhoto: 'Elegir una foto',
    pickFile: 'Elegir un archivo',
    cameraDenied: 'Permite que Larkshift use la cámara en Ajustes, o elige una foto.',
    openSettings: 'Abrir Ajustes',
    preview: 'Vista previa de {{name}}',
    remove: 'Quitar {{name}}',
    open: 'Abrir {{name}}',
    restrictedTitle: 'Justificante médico adjunto',
    restrictedMessage: 'Solo pueden abrirlo la persona interesada y RR. HH.',
  },
  viewer: {
    attachment: 'Adjunto',
    download: 'Descargar',
    downloaded: 'Guardado en tu teléfono',
    share: 'Compartir',
    page: 'Página {{pageNumber}} de {{pageCount}}',
    unavailableTitle: 'Este archivo no está disponible',
    unavailableMessage: 'Puede que se haya retirado o que sea para otra persona.',
    goBack: 'Volver',
    offlineMessage:
      'Este archivo no está guardado en tu teléfono. Se abrirá al volver la conexión.',
    problems: {
      damaged: {
        title: 'No se puede mostrar este archivo',
        message: 'Parece estar dañado. Pruébalo en otra aplicación o pide una copia nueva.',
      },
      password_protected: {
        title: 'Este PDF tiene contraseña',
        message: 'Ábrelo en otra aplicación que pueda pedirte la contraseña.',
      },
    },
  },
};

export const filesViolations: typeof en.filesViolations = {
  file_empty: 'Este archivo está vacío.',
  file_too_large: 'Este archivo ocupa más de 10 MB.',
  file_type_unsupported: 'Este archivo no es un PDF, JPEG ni PNG, aunque su nombre lo diga.',
  file_unreadable: 'No se puede leer este archivo. Elígelo de nuevo.',
  too_many_files: 'Elige como máximo {{maximum, number}} archivos a la vez.',
};
