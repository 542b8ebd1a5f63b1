import { SAMPLE_SHOWS } from '../../dev/seed/sampleShows';
import { captureState, changeFakes, press, waitForText } from './captureState';
import { MISSING_PHOTOS, OVERFULL } from './seeds';

const desert = SAMPLE_SHOWS.find(({ title }) => title === 'Desert');
const DESERT = {
  shows: [{ ...desert, slides: desert.slides.map((slide) => ({ ...slide, durationSec: 30 })) }],
};

// A screen reader keeps the controls visible.
const showControls = changeFakes(({ accessibility }) => accessibility.setScreenReaderEnabled(true));
const play = [showControls, press(/^Play /)];
const playThirdSlide = [...play, press('Next slide'), press('Next slide')];
const listen = [...playThirdSlide, press('Start listening'), waitForText('Listening…')];

captureState('player', DESERT, press('Play Desert'), (page) => page.waitForTimeout(4000));
captureState('player-controls', DESERT, ...playThirdSlide);
captureState('player-overfull', OVERFULL, ...play);
captureState('player-skipped-slides', MISSING_PHOTOS, ...play);
captureState('player-speed', DESERT, ...play, press('Change speed'));
captureState('player-options', DESERT, ...play, press('Options'));
captureState('player-listening', DESERT, ...listen);
captureState(
  'player-unrecognized',
  DESERT,
  ...listen,
  changeFakes(({ recognizer }) => recognizer.say('what a view')),
  waitForText("Didn't catch that"),
);
captureState(
  'player-tag-prompt',
  DESERT,
  ...listen,
  changeFakes(({ recognizer }) => recognizer.say('tag')),
  (page) => page.waitForTimeout(1200),
);
captureState(
  'player-group',
  DESERT,
  ...listen,
  changeFakes(({ recognizer }) => recognizer.say('group food')),
  waitForText(/^New show 'food'/),
);
captureState(
  'player-voice-unavailable',
  DESERT,
  changeFakes(({ recognizer }) => Object.assign(recognizer, { supportsOnDevice: false })),
  ...playThirdSlide,
);
captureState(
  'player-microphone-denied',
  { ...DESERT, permissions: { microphone: 'denied' } },
  ...playThirdSlide,
  press('Start listening'),
);
captureState(
  'player-loading',
  DESERT,
  waitForText('Desert'),
  changeFakes(({ database, photoLibrary }) => {
    photoLibrary.copyDurationMs = 60_000;
    database.query("UPDATE Photo SET status = 'pending', fileId = NULL");
    window.preview.relaunch();
  }),
  ...play,
  (page) => page.getByLabel('Loading photo').waitFor(),
);
captureState('player-end', DESERT, ...play, ...Array(7).fill(press('Next slide')));
