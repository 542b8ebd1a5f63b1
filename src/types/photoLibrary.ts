export interface PickedPhoto {
  /** Null if the picker gave no identifier. */
  assetId: string | null;
  /** The picker's temporary copy, which the caller deletes. Null if the item failed to load. */
  temporaryPath: string | null;
}

export type PhotoSource = { type: 'file'; path: string } | { type: 'asset'; assetId: string };

export interface PhotoOutput {
  path: string;
  /** The upper bound of the longer edge, in pixels. */
  maxSize: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `unknown` means that the OS cannot tell, for example under limited access. */
export type AssetStatus = 'present' | 'missing' | 'unknown';

/** Read-only access to the device photo library. */
export interface PhotoLibrary {
  /** Resolves in the order picked, or empty on cancel. A `selectionLimit` of 0 means no limit. */
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[]>;
  /** Deletes the picker's temporary copies that a killed process left behind. */
  deleteTemporaryFiles(): Promise<void>;
  /**
   * Writes one upright, metadata-free JPEG per output and returns the size of the first.
   * `outputs` is ordered from largest to smallest. A failure can leave partial files.
   */
  writeCopies(source: PhotoSource, outputs: readonly PhotoOutput[]): Promise<Size>;
  /** One status per identifier, in the same order. Never prompts for permission. */
  getAssetStatuses(assetIds: readonly string[]): Promise<AssetStatus[]>;
}
