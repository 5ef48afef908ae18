import { act, renderHook } from '@testing-library/react-native';

import { useDocumentSearch } from '../documents/useDocumentSearch';

const DOCUMENTS = Array.from({ length: 70 }, (_, index) => ({
  type: 'payslip',
  searchText: `payslip number${index}.`,
}));

function renderSearch(searchText) {
  const { result } = renderHook(() => useDocumentSearch({ status: 'ready', data: DOCUMENTS }));
  act(() => result.current.setFilter({ searchText, type: null }));
  return result;
}

test('finds a document that lies beyond the first page', () => {
  expect(renderSearch('number69').current.matches.data).toEqual([DOCUMENTS[69]]);
});

test('adds a page of matches at each loadMore, until there are no more', () => {
  const result = renderSearch('payslip');
  const rowCounts = [1, 2, 3, 4].map(() => {
    const rowCount = result.current.matches.data.length;
    act(() => result.current.matches.loadMore());
    return rowCount;
  });
  expect(rowCounts).toEqual([30, 60, 70, 70]);
});
