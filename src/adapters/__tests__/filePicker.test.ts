import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { filePicker } from '../filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 700_000 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };

function mockPhoto(width, height) {
  const image = { width, height, saveAsync: async () => ({ uri: 'file:///encoded.jpg' }) };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///IMG_1.HEIC', fileName: 'IMG_1.HEIC', fileSize: 14_000_000 }],
  });
  return context;
}

test('re-encodes a HEIC photo as JPEG and measures the result', async () => {
  mockPhoto(1000, 800);
  expect(await filePicker.pickPhoto()).toEqual({
    uri: 'file:///encoded.jpg',
    name: 'IMG_1.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 700_000,
  });
});

test('scales a 48-megapixel photo down by its long edge', async () => {
  const context = mockPhoto(6048, 8064);
  await filePicker.pickPhoto();
  expect(context.resize).toHaveBeenCalledWith({ height: 2400 });
});

test('returns no photo when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await filePicker.pickPhoto()).toBeNull();
});

test('reports a refused camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await filePicker.takePhoto()).toBe('permission_denied');
});

test('returns a picked PDF unchanged', async () => {
  const asset = { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValue({ assets: [asset] });
  expect(await filePicker.pickFiles({ mimeTypes: ['application/pdf'], multiple: false })).toEqual([
    { ...asset, sizeBytes: 700_000 },
  ]);
});

test('returns no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await filePicker.pickFiles({ mimeTypes: ['application/pdf'], multiple: true })).toEqual(
    [],
  );
});
