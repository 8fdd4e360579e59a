import type { DocumentPickerAsset } from 'expo-document-picker';

/** One file on its way to the server. */
export interface Transfer {
  asset: DocumentPickerAsset;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}
