import { printToFileAsync } from 'expo-print';

import { createDevicePrinter } from './printer';

const mockDeleteFile = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    this.delete = () => mockDeleteFile(uri);
  },
}));

const TEMPORARY_URI = 'file:///cache/Print/0f8fad5b.pdf';

const importFile = jest.fn();
const printReport = (paperSize = 'A4') =>
  createDevicePrinter({ cache: { importFile } }).printToFile(
    '<p>x</p>',
    paperSize,
    'reports/a.pdf',
  );

beforeEach(() => {
  jest.resetAllMocks();
  printToFileAsync.mockResolvedValue({ uri: TEMPORARY_URI, numberOfPages: 1 });
});

it.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])('prints %s at %i × %i points', async (paperSize, width, height) => {
  await printReport(paperSize);
  expect(printToFileAsync.mock.calls[0][0]).toMatchObject({ html: '<p>x</p>', width, height });
});

it('copies the PDF to the requested path', async () => {
  expect(await printReport()).toBe('reports/a.pdf');
  expect(importFile).toHaveBeenCalledWith(TEMPORARY_URI, 'reports/a.pdf');
});

it('deletes the temporary PDF even when the copy fails', async () => {
  importFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(printReport()).rejects.toThrow('ENOSPC');
  expect(mockDeleteFile).toHaveBeenCalledWith(TEMPORARY_URI);
});
