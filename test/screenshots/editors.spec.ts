import { captureState, changeFakes, press, typeText, waitForText } from './captureState';
import { MISSING_PHOTOS, OVERFULL, SAMPLE } from './seeds';

const openShow = press(/^Open (Mountain week|Three)/);
const openSlide = (slideNumber: number) => [
  openShow,
  press(new RegExp(`^Edit slide ${slideNumber}\\b`)),
];
const selectSlides = [
  openShow,
  press('Select'),
  press(/^Select slide 1\b/, 'checkbox'),
  press(/^Select slide 3\b/, 'checkbox'),
];

captureState('show', SAMPLE, openShow);
captureState('show-empty', MISSING_PHOTOS, press('Open Ideas'));
captureState('show-overfull', OVERFULL, openShow);
captureState('show-missing-photos', MISSING_PHOTOS, openShow);
captureState('show-unplayable', MISSING_PHOTOS, press('Open Old scans'));
captureState(
  'show-denied-access',
  { scenario: 'legacy', permissions: { photos: 'denied' } },
  press('Open Summer 2019'),
);
captureState('show-limited-access', { permissions: { photos: 'limited' } }, openShow);
captureState(
  'show-importing',
  MISSING_PHOTOS,
  changeFakes(({ photoLibrary }) => {
    photoLibrary.copyDurationMs = 700;
    photoLibrary.picker.queue(Array.from({ length: 80 }, (_, index) => `picked-${index}`));
  }),
  press('New show'),
  waitForText(/^Adding [3-9] of 80/),
);
captureState('show-select', SAMPLE, ...selectSlides);
captureState('show-undo', SAMPLE, ...selectSlides, press('Remove'));
for (const action of ['Duration', 'Tag', 'Move', 'Copy']) {
  captureState(`show-select-${action.toLowerCase()}`, SAMPLE, ...selectSlides, press(action));
}

captureState('slide', SAMPLE, ...openSlide(3));
captureState('slide-blank', SAMPLE, ...openSlide(4));
captureState('slide-overfull', OVERFULL, ...openSlide(1));
captureState('slide-overfull-tags', OVERFULL, ...openSlide(1), typeText('Add a tag', 'c'));
captureState('slide-unavailable', MISSING_PHOTOS, ...openSlide(1));
captureState('slide-menu', SAMPLE, ...openSlide(3), press('Slide options'));
captureState(
  'slide-recording',
  SAMPLE,
  ...openSlide(3),
  press('Re-record'),
  waitForText(/^0:0[4-9] \//),
);
captureState('slide-delete-narration', SAMPLE, ...openSlide(3), press('Delete narration'));
captureState(
  'slide-microphone-denied',
  { permissions: { microphone: 'denied' } },
  ...openSlide(4),
  waitForText('Open Settings'),
);
