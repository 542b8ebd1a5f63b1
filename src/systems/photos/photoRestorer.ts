import { type PhotoState, selectPhotoUsage, updatePhotoStatuses } from '@/database/photos';
import type { LibraryWriter } from '@/systems/shows/libraryWriter';
import type { PhotoCopier } from './photoCopier';

export interface RestoreRequest extends PhotoState {
  isTracked: boolean;
}

export type PhotoRestorer = ReturnType<typeof createPhotoRestorer>;

/** Copies photos from the library by identifier: those of version 1 slides, and lost copies. */
export function createPhotoRestorer(photoCopier: PhotoCopier, writer: LibraryWriter) {
  const requestsByAssetId = new Map<string, RestoreRequest>();
  const visibleAssetIds = new Set<string>();
  let activeAssetId: string | null = null;

  function takeNextRequest(): RestoreRequest | undefined {
    const assetId =
      Array.from(visibleAssetIds).find((visibleId) => requestsByAssetId.has(visibleId)) ??
      requestsByAssetId.keys().next().value;
    if (assetId === undefined) {
      return undefined;
    }
    const request = requestsByAssetId.get(assetId);
    requestsByAssetId.delete(assetId);
    return request;
  }

  async function restorePhoto({ assetId, fileId, isTracked }: RestoreRequest): Promise<void> {
    try {
      const photo = await photoCopier.schedule(() =>
        photoCopier.writePhoto({ type: 'asset', assetId }),
      );
      await photoCopier.commitPhoto({ ...photo, assetId, isTracked });
    } catch {
      await writer.commit(async (transaction) => {
        await updatePhotoStatuses(transaction, [{ assetId, fileId, status: 'unreadable' }]);
        return selectPhotoUsage(transaction, [assetId]);
      });
    }
  }

  /** Adds `requests` to the queue. Rejects, and leaves the rest queued, if the database fails. */
  async function restorePhotos(requests: readonly RestoreRequest[]): Promise<void> {
    for (const request of requests) {
      if (request.assetId !== activeAssetId) {
        requestsByAssetId.set(request.assetId, request);
      }
    }
    if (activeAssetId !== null) {
      return;
    }
    try {
      for (let request = takeNextRequest(); request; request = takeNextRequest()) {
        activeAssetId = request.assetId;
        await restorePhoto(request);
      }
    } finally {
      activeAssetId = null;
    }
  }

  /** Moves a pending photo to the front of the queue until the returned function is called. */
  function prioritizePhoto(assetId: string): () => void {
    visibleAssetIds.add(assetId);
    return () => visibleAssetIds.delete(assetId);
  }

  return { restorePhotos, prioritizePhoto };
}
