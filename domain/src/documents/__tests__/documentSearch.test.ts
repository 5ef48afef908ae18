import { buildDocumentSearchText, createDocumentMatcher } from '../documentSearch';
import { groupDocumentsByYear } from '../groupDocumentsByYear';

const DOCUMENTS = [
  ['Salary A', 'payslip', '2026-05'],
  ['Salary B', 'payslip', '2026-06'],
  ['Salary C', 'payslip', '2025-05'],
  ['Renovación', 'contract', '2024-11'],
].map(([title, type, month]) => ({
  title,
  type,
  searchText: buildDocumentSearchText({ title, type }, month),
}));

function searchTitles(searchText, type = null) {
  return DOCUMENTS.filter(createDocumentMatcher({ searchText, type })).map(({ title }) => title);
}

test.each([
  ['2026-05', ['Salary A']],
  ['may 2026', ['Salary A']],
  ['Mayo de 2026', ['Salary A']],
  ['05/2026', ['Salary A']],
  ['mayo', ['Salary A', 'Salary C']],
  ['  RENOVACION ', ['Renovación']],
  ['nómina jun', ['Salary B']],
  ['contract', ['Renovación']],
  ['.*', []],
])('searching "%s" finds %j', (searchText, expectedTitles) => {
  expect(searchTitles(searchText)).toEqual(expectedTitles);
});

test('an empty search lists every document of the chosen type', () => {
  expect(searchTitles('', 'payslip')).toEqual(['Salary A', 'Salary B', 'Salary C']);
});

test("groups documents by the year in the company's timezone", () => {
  const documents = ['2027-03-01T10:00Z', '2026-12-31T23:30Z', '2026-12-31T22:30Z'].map((text) => ({
    uploadedAt: Date.parse(text),
  }));
  const groups = groupDocumentsByYear(documents, 'Europe/Madrid');
  expect(groups.map((group) => [group.year, group.documents.length])).toEqual([
    [2027, 2],
    [2026, 1],
  ]);
});
