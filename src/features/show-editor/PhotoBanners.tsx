import { useValue } from '@legendapp/state/react';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useStores } from '@/hooks/useStores';
import type { Slide } from '@/types/entities';
import { formatMissingPhotos } from '@/utils/format';

/** The notices about limited library access and about photos that have left the library. */
export function PhotoBanners() {
  const { openShow, permissions, photoAvailability, removal } = useStores();
  const getMissingSlides = (): Slide[] =>
    openShow.getSlides().filter(({ photoStatus }) => photoStatus === 'missing');
  const isAccessLimited = useValue(() => permissions.getStatus('photos') === 'limited');
  const missingPhotoCount = useValue(
    () => new Set(getMissingSlides().map(({ photoAssetId }) => photoAssetId)).size,
  );

  return (
    <>
      {isAccessLimited && (
        <Banner icon={Images} message="Stillroom has access to only some of your photos">
          <Button
            className="shrink"
            onPress={photoAvailability.selectMorePhotos}
            size="inline"
            title="Select more photos"
            variant="link"
          />
        </Banner>
      )}
      {missingPhotoCount > 0 && (
        <Banner icon={ImageOff} message={formatMissingPhotos(missingPhotoCount)}>
          <Button
            className="shrink"
            onPress={photoAvailability.keepSavedCopies}
            size="inline"
            title="Keep saved copies"
            variant="link"
          />
          <Button
            onPress={() => removal.removeSlides(getMissingSlides().map(({ id }) => id))}
            size="inline"
            title="Remove slides"
            variant="danger"
          />
        </Banner>
      )}
    </>
  );
}
