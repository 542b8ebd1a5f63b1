import { SAMPLE_SHOWS } from '../../dev/seed/sampleShows';

const LONG_CAPTION =
  'We left before sunrise with two thermoses and no map, took the wrong turn at the chapel, and ended up on the ridge just as the clouds parted. Nobody said a word for ten minutes. Best mistake all year.';
const TEN_TAGS = [
  'alps',
  'anniversary weekend',
  'chapel',
  'clouds',
  'family',
  'hike',
  'ridge',
  'summer holidays in the country',
  'sunrise',
  'wrong turn',
];

export const SAMPLE = {};

export const OVERFULL = {
  shows: [
    {
      title: 'Three unforgettable weeks in the mountains with the children',
      slides: [
        {
          photo: 'forest-stream',
          caption: LONG_CAPTION,
          tags: TEN_TAGS,
          durationSec: 60,
          narrationMs: 300_000,
        },
        ...Array(299).fill({}),
      ],
    },
    ...SAMPLE_SHOWS,
  ],
};

export const MISSING_PHOTOS = {
  shows: [
    {
      title: 'Mountain week',
      slides: [
        { photoStatus: 'missing', caption: 'First morning at the lake', narrationMs: 8000 },
        { photo: 'summit-sunset', caption: 'We made it just in time', durationSec: 60 },
        { photoStatus: 'missing' },
      ],
    },
    { title: 'Old scans', slides: [{ photoStatus: 'unreadable' }] },
    { title: 'Ideas' },
  ],
};
