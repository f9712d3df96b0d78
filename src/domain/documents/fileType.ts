export const PDF_MIME_TYPE = 'application/pdf';

/** PDF readers accept the header anywhere in this many leading bytes. */
export const HEADER_BYTE_COUNT = 1024;

/** The formats that both platforms decode. TIFF is absent: Android lacks it, and iOS reads one page only. */
const IMAGE_SIGNATURES = [
  /^\xff\xd8\xff/,
  /^\x89PNG\r\n/,
  /^GIF8[79]a/,
  /^RIFF.{4}WEBP/s,
  /^.{4}ftyp(heic|heix|heim|heis|hevc|mif1|msf1|avif)/s,
];

/** Decides by content, because a picker's file name and MIME type are often wrong or missing. */
export function detectFileType(header: Uint8Array): 'pdf' | 'image' | null {
  const characters = String.fromCharCode(...header.subarray(0, HEADER_BYTE_COUNT));
  if (IMAGE_SIGNATURES.some((signature) => signature.test(characters))) return 'image';
  return characters.includes('%PDF-') ? 'pdf' : null;
}

/** A backup may hold any MIME type, in any case. */
export function isPdf({ mimeType }: { mimeType: string }): boolean {
  return mimeType.toLowerCase() === PDF_MIME_TYPE;
}
