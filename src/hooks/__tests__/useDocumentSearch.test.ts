import { act, renderHook } from '@testing-library/react-native';

import { useDocumentSearch } from '../documents/useDocumentSearch';

const DOCUMENTS = Array.from({ length: 70 }, (_, index) => ({
  type: 'payslip',
  searchText: `payslip number${index}.`,
}));

function renderSearch(searchText) {
  const queryResult = { status: 'ready', data: DOCUMENTS, retry: jest.fn() };
  return renderHook(() => useDocumentSearch(queryResult, { searchText, type: null })).result;
}

test('finds a document that lies beyond the first page', () => {
  expect(renderSearch('number69').current.data).toEqual([DOCUMENTS[69]]);
});

test('adds a page of matches at each loadMore, until there are no more', () => {
  const result = renderSearch('payslip');
  const rowCounts = [1, 2, 3, 4].map(() => {
    const rowCount = result.current.data.length;
    act(() => result.current.loadMore());
    return rowCount;
  });
  expect(rowCounts).toEqual([30, 60, 70, 70]);
});
