/** By extension. Android goes by the MIME type, and iOS by the UTI. */
export const FILE_TYPES = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

export type FileType = keyof typeof FILE_TYPES;

export type Fill = (write: (bytes: Uint8Array) => void) => Promise<void>;
