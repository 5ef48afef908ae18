import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { NativePdfViewer } from '../NativePdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function renderViewer() {
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<NativePdfViewer uri="file:///a.pdf" {...handlers} />);
  return { ...handlers, pdfProps: Pdf.mock.lastCall[0] };
}

test('reports the page count once the file has loaded', () => {
  const { pdfProps, onPageChange } = renderViewer();
  pdfProps.onLoadComplete(3);
  expect(onPageChange).toHaveBeenCalledWith({ pageNumber: 1, pageCount: 3 });
});

test.each([
  ['Password required or incorrect password.', 'password_protected'],
  ['cannot create document: File not in PDF format or corrupted.', 'damaged'],
])('reports the error "%s" as %s', (message, expectedCause) => {
  const { pdfProps, onError } = renderViewer();
  pdfProps.onError(new Error(message));
  expect(onError).toHaveBeenCalledWith(expectedCause);
});
