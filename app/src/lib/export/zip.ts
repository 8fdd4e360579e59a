import { buf as crc32 } from 'crc-32';
import { strToU8, Zip, type ZipInputFile } from 'fflate';
import { t } from 'i18next';

/** Short of the 4 GiB past which a plain zip can't say where its files lie. */
const MAX_BYTES = 4e9;

export interface ZipWriter {
  /** Close one file before the next is added. */
  add(name: string): { write(text: string): void; close(): void };
  end(): void;
}

/**
 * The files are stored as they are. A phone's interpreter takes thirteen times as long to deflate
 * a GPX as to write it, and twice as long for fflate's own checksum.
 */
export function writeZip(write: (bytes: Uint8Array) => void): ZipWriter {
  let written = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    written += bytes.length;
    if (written > MAX_BYTES)
      throw new Error(
        t('Your history is too large for one export, which holds 4 GB.'),
      );
    write(bytes);
  });

  return {
    add(filename) {
      const file: ZipInputFile = { filename, size: 0, crc: 0, compression: 0 };
      zip.add(file);
      return {
        write(text) {
          const bytes = strToU8(text);
          file.size += bytes.length;
          file.crc = crc32(bytes, file.crc);
          file.ondata?.(null, bytes, false);
        },
        close: () => file.ondata?.(null, new Uint8Array(), true),
      };
    },
    end: () => zip.end(),
  };
}
