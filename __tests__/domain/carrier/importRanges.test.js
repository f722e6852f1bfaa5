import { listImportRanges } from '../../../domain/carrier/importRanges.js';

test.each([
  ['a first import in an odd month', null, '2023-07-10', '2022-11-01'],
  ['a first import in an even month', null, '2023-06-30', '2022-11-01'],
  ['an import after a gap longer than the history', '2021-01-01', '2023-08-01', '2023-01-01'],
  ['an import after one before the draw', '2023-07-25', '2023-07-26', '2023-05-01'],
  ['an import after one since the draw', '2023-07-26', '2023-08-02', '2023-07-01'],
])('%s', (_description, lastImportDate, today, expectedStartDate) => {
  expect(listImportRanges(lastImportDate, today).at(-1).startDate).toBe(expectedStartDate);
});

test('lists whole months up to today, newest first', () => {
  expect(listImportRanges('2024-02-29', '2024-03-01')).toEqual([
    { startDate: '2024-03-01', endDate: '2024-03-01' },
    { startDate: '2024-02-01', endDate: '2024-02-29' },
    { startDate: '2024-01-01', endDate: '2024-01-31' },
  ]);
});
