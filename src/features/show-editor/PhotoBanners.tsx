import { useValue } from '@legendapp/state/react';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { KeepSavedCopiesButton } from '@/components/KeepSavedCopiesButton';
import { useStores } from '@/hooks/useStores';
import type { Slide } from '@/types/entities';
import { formatMissingPhotos } from '@/utils/format';

/** The notices about library access and about photos that have left the library. */
export function PhotoBanners() {
  const { openShow, permissions, photoAvailability, removal } = useStores();
  const getMissingSlides = (): Slide[] =>
    openShow.getSlides().filter(({ photoStatus }) => photoStatus === 'missing');
  const accessStatus = useValue(() => permissions.getStatus('photos'));
  const needsAccess = useValue(
    () =>
      permissions.getStatus('photos') === 'denied' &&
      openShow.getSlides().some(({ photoStatus }) => photoStatus === 'unreadable'),
  );
  const missingPhotoCount = useValue(
    () => new Set(getMissingSlides().map(({ photoAssetId }) => photoAssetId)).size,
  );

  return (
    <>
      {needsAccess && (
        <Banner icon={Images} message="Stillroom needs access to your photos to show these slides">
          <Button
            onPress={permissions.openSettings}
            size="inline"
            title="Open Settings"
            variant="link"
          />
        </Banner>
      )}
      {accessStatus === 'limited' && (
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
          <KeepSavedCopiesButton />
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
