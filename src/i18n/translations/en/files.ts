export const files = {
  attach: {
    add: 'Add a photo or PDF',
    hint: 'Optional · up to 10 MB',
    sizeHint: 'PDF, JPEG or PNG · up to 10 MB',
    takePhoto: 'Take a photo',
    pickPhoto: 'Choose a photo',
    pickFile: 'Choose a file',
    cameraDenied: 'Allow Larkshift to use the camera in Settings, or choose a photo instead.',
    openSettings: 'Open Settings',
    preview: 'Preview {{name}}',
    remove: 'Remove {{name}}',
    open: 'Open {{name}}',
    restrictedTitle: 'Sick note attached',
    restrictedMessage: 'Only the employee and HR can open it.',
  },
  viewer: {
    attachment: 'Attachment',
    download: 'Download',
    downloaded: 'Saved to your phone',
    share: 'Share',
    page: 'Page {{pageNumber}} of {{pageCount}}',
    unavailableTitle: 'This file isn’t available',
    unavailableMessage: 'It may have been withdrawn, or meant for someone else.',
    goBack: 'Go back',
    offlineMessage: 'This file isn’t saved on your phone. It will open when you reconnect.',
    problems: {
      damaged: {
        title: 'This file can’t be shown',
        message: 'It seems to be damaged. Try it in another app, or ask for a new copy.',
      },
      password_protected: {
        title: 'This PDF has a password',
        message: 'Open it in another app that can ask for the password.',
      },
    },
  },
};

export const filesViolations = {
  file_empty: 'This file is empty.',
  file_too_large: 'This file is larger than 10 MB.',
  file_type_unsupported: 'This file isn’t a PDF, JPEG or PNG, whatever its name says.',
  file_unreadable: 'This file can’t be read. Choose it again.',
  too_many_files: 'Choose at most {{maximum, number}} files at a time.',
};
