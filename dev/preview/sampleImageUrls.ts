import { PHOTO_VARIANTS } from '@/utils/photoFiles';
import type { FakeFile } from '../fileSystem.fake';
import { SAMPLE_IMAGE_NAMES } from '../sampleImages';

/** Fails to decode without causing a request, like a missing or half-written file. */
const BROKEN_IMAGE_URL = 'data:image/jpeg;base64,AAAA';

const urlsByVariant = new Map<string, string>();

async function resizeImage(bitmap: ImageBitmap, scale: number): Promise<Blob> {
  const resized = await createImageBitmap(bitmap, {
    resizeWidth: Math.round(bitmap.width * scale),
    resizeHeight: Math.round(bitmap.height * scale),
    resizeQuality: 'medium',
  });
  const canvas = new OffscreenCanvas(resized.width, resized.height);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(resized);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}

async function renderVariants(imageName: string) {
  const original = await (await fetch(`/sample-photos/${imageName}.jpg`)).blob();
  const bitmap = await createImageBitmap(original);
  for (const { maxSize } of PHOTO_VARIANTS) {
    const scale = maxSize / Math.max(bitmap.width, bitmap.height);
    const blob = scale < 1 ? await resizeImage(bitmap, scale) : original;
    urlsByVariant.set(`${imageName}@${maxSize}`, URL.createObjectURL(blob));
  }
  bitmap.close();
}

/** Renders every sample image at each variant's real size, because `getUri` is synchronous. */
export async function prepareSampleImages(): Promise<void> {
  await Promise.all(SAMPLE_IMAGE_NAMES.map(renderVariants));
}

export function getSampleImageUrl(imageName: string, maxSize: number): string {
  return urlsByVariant.get(`${imageName}@${maxSize}`) ?? BROKEN_IMAGE_URL;
}

/** The fragment gives each file its own URL and lets a browser test identify the variant. */
export function getFileUrl(fileName: string, file: FakeFile | undefined): string {
  return file?.type === 'photo'
    ? `${getSampleImageUrl(file.imageName, file.maxSize)}#${fileName}`
    : BROKEN_IMAGE_URL;
}
