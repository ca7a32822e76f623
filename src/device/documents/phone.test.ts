import { mockCalls } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { documentsAdapter } from './phone';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: 'cache/font.ttf' }),
    }),
  },
}));
jest.mock('expo-file-system', () => {
  const mockCalls = { move: jest.fn(), delete: jest.fn() };
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    base64 = async () => `base64 of ${this.uri}`;
    move = async (destination, options) =>
      mockCalls.move(this.uri, destination.uri, options);
    delete = () => mockCalls.delete(this.uri);
  }
  return {
    mockCalls,
    File: Entry,
    Directory: Entry,
    Paths: { document: 'documents' },
  };
});
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'cache/printed.pdf' })),
  printAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<p>', fileName: 'a.pdf', width: 842, height: 595 };

test('an asset is read from its local copy', async () => {
  expect(await documentsAdapter.readAsset(1)).toBe('base64 of cache/font.ttf');
});

test('a PDF is printed at its page size, without the system font scale', async () => {
  await documentsAdapter.createPdf(DOCUMENT);

  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 842,
    height: 595,
    textZoom: 100,
  });
});

test('a printed PDF replaces the stored file of its name', async () => {
  const uri = await documentsAdapter.createPdf(DOCUMENT);

  expect(uri).toBe('documents/pdf/a.pdf');
  expect(mockCalls.move).toHaveBeenCalledWith('cache/printed.pdf', uri, {
    overwrite: true,
  });
});

test('closing the preview is not an error', async () => {
  Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(documentsAdapter.previewPdf('a.pdf')).resolves.toBeUndefined();
});

test('a failed preview rejects', async () => {
  const error = { code: 'ERR_INVALID_URL' };
  Print.printAsync.mockRejectedValueOnce(error);

  await expect(documentsAdapter.previewPdf('a.pdf')).rejects.toBe(error);
});

test('a file is shared as a PDF', async () => {
  await documentsAdapter.sharePdf('a.pdf', 'Title');

  expect(Sharing.shareAsync).toHaveBeenCalledWith('a.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Title',
  });
});

test('deleting the PDFs removes their directory', () => {
  documentsAdapter.deletePdfs();

  expect(mockCalls.delete).toHaveBeenCalledWith('documents/pdf');
});
