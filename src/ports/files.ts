import type { StyleProp, ViewStyle } from 'react-native';

export interface LocalFile {
  /** Valid until the app exits. Do not persist it: the app's directory moves on update. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/**
 * Each method resolves with no file when the user cancels. Photos are re-encoded as JPEG, except
 * that pickFiles returns a PNG or an undecodable image unchanged.
 */
export interface FilePicker {
  takePhoto(): Promise<LocalFile | 'permission_denied' | null>;
  pickPhoto(): Promise<LocalFile | null>;
  pickFiles(options: { mimeTypes: readonly string[]; multiple: boolean }): Promise<LocalFile[]>;
}

/** The app's private files. `name` is relative and must match /^[\w.-]+$/. */
export interface LocalFiles {
  writeFile(file: { name: string; mimeType: string; base64: string }): Promise<LocalFile>;
  findFile(name: string): Promise<LocalFile | null>;
  deleteFile(name: string): Promise<void>;
  /** Also deletes picked files and the copies made for sharing. */
  deleteAllFiles(): Promise<void>;
  readBase64(file: LocalFile): Promise<string>;
  /** Renders an A4 document. */
  renderPdf(html: string): Promise<LocalFile>;
  /** Opens the system share sheet. `displayName` includes the extension and may hold any text. */
  shareFile(file: LocalFile, displayName: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Saves a copy in a directory that the user picks. Resolves false when they cancel. */
  downloadFile(file: LocalFile, displayName: string): Promise<boolean>;
}

export interface PdfViewerProps {
  uri: string;
  style?: StyleProp<ViewStyle>;
  onPageChange: (position: { pageNumber: number; pageCount: number }) => void;
  onError: (cause: 'password_protected' | 'damaged') => void;
}
