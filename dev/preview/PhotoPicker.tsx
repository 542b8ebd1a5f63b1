import { useState } from 'react';
import type { FakeAsset, FakePhotoLibrary } from '../photoLibrary.fake';
import { SAMPLE_IMAGE_NAMES } from '../sampleImages';
import { getSampleImageUrl } from './sampleImageUrls';

const THUMBNAIL_SIZE = 480;

interface Props {
  library: FakePhotoLibrary;
  selectionLimit: number;
}

/** Stands in for the system picker. Each checkbox is named after its sample image. */
export function PhotoPicker({ library, selectionLimit }: Props) {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const assets = SAMPLE_IMAGE_NAMES.flatMap((id) => library.assets.get(id) ?? []);

  function toggleAsset(id: string) {
    setSelectedIds(
      selectedIds.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...selectedIds, id].slice(-selectionLimit),
    );
  }

  function renderAsset({ id, imageName }: FakeAsset) {
    const index = selectedIds.indexOf(id);
    return (
      <label key={id}>
        <img src={getSampleImageUrl(imageName, THUMBNAIL_SIZE)} alt="" />
        {index >= 0 && <span>{index + 1}</span>}
        <input
          type="checkbox"
          aria-label={id}
          checked={index >= 0}
          onChange={() => toggleAsset(id)}
        />
      </label>
    );
  }

  return (
    <div className="system-layer">
      <div className="system-picker" role="dialog" aria-label="Photo library">
        <header>
          <button type="button" onClick={() => library.picker.answer([])}>
            Cancel
          </button>
          <strong>{selectedIds.length > 0 ? `${selectedIds.length} selected` : 'Photos'}</strong>
          <button
            type="button"
            disabled={selectedIds.length === 0}
            onClick={() => library.picker.answer(selectedIds)}
          >
            Add
          </button>
        </header>
        <section>
          <h2>Library</h2>
          {assets.filter((asset) => !asset.isHidden).map(renderAsset)}
          <h2>Hidden</h2>
          {assets.filter((asset) => asset.isHidden).map(renderAsset)}
        </section>
      </div>
    </div>
  );
}
