import {
  captureState,
  changeFakes,
  longPress,
  press,
  relaunch,
  typeText,
  waitForText,
} from './captureState';
import { MISSING_PHOTOS, OVERFULL, SAMPLE } from './seeds';

const openMenu = longPress('Open Mountain week');
const searchFor = (query: string) => [
  press('Search'),
  typeText('Search titles, captions and tags', query),
];

captureState('list', SAMPLE);
captureState('list-empty', { scenario: 'empty' });
captureState('list-overfull', OVERFULL);
captureState('list-missing-photos', MISSING_PHOTOS);
captureState('list-menu', SAMPLE, openMenu);
captureState('list-rename', SAMPLE, openMenu, press('Rename'));
captureState('list-delete', SAMPLE, openMenu, press('Delete'));
captureState(
  'list-error-toast',
  SAMPLE,
  openMenu,
  changeFakes(({ faults }) => faults.failNextWrite()),
  press('Duplicate'),
);
captureState('list-photos-denied', { permissions: { photos: 'denied' } }, press('New show'));
captureState(
  'list-preparing-photos',
  SAMPLE,
  press('New show'),
  changeFakes(({ photoLibrary }) => photoLibrary.picker.abandon()),
);

captureState('search-tags', SAMPLE, press('Search'));
captureState('search-no-tags', MISSING_PHOTOS, press('Search'));
captureState('search-results', SAMPLE, ...searchFor('un'));
captureState('search-no-results', SAMPLE, ...searchFor('zebra'));

captureState(
  'launch-error',
  SAMPLE,
  waitForText('Mountain week'),
  changeFakes(({ database }) => database.corrupt()),
  relaunch,
);
