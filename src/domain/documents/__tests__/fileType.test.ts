import { detectFileType } from '../fileType';

describe('detectFileType', () => {
  it.each([
    ['a PDF', '%PDF-1.7\n', 'pdf'],
    ['a PDF after leading bytes', `${' '.repeat(900)}%PDF-1.4`, 'pdf'],
    ['a PDF header beyond the first 1,024 bytes', `${' '.repeat(1024)}%PDF-1.4`, null],
    ['a JPEG', '\xff\xd8\xff\xe1', 'image'],
    ['a JPEG whose metadata mentions a PDF', '\xff\xd8\xff\xfe%PDF-1.4', 'image'],
    ['a PNG', '\x89PNG\r\n\x1a\n', 'image'],
    ['a GIF', 'GIF89a', 'image'],
    ['a WebP whose length holds a line feed', 'RIFF\n\0\0\0WEBP', 'image'],
    ['a HEIC', '\0\0\0\x18ftypheic', 'image'],
    ['an MP4 video', '\0\0\0\x18ftypmp42', null],
    ['a TIFF', 'II*\0', null],
    ['a Word document', 'PK\x03\x04', null],
    ['a web page', '<!doctype html>', null],
  ])('classifies %s', (_description, header, expectedType) => {
    expect(detectFileType(Buffer.from(header, 'latin1'))).toBe(expectedType);
  });
});
