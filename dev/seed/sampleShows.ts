import type { ShowSeed, SlideSeed } from './seedRows';

/** Extends `slides` to `slideCount` with uncaptioned slides that cycle through the same photos. */
function padSlides(slideCount: number, durationSec: number, slides: SlideSeed[]): SlideSeed[] {
  return Array.from(
    { length: slideCount },
    (_, index) => slides[index] ?? { photo: slides[index % slides.length]?.photo, durationSec },
  );
}

// biome-ignore format: one slide per line reads as a table.
export const SAMPLE_SHOWS: ShowSeed[] = [
  {
    title: 'Mountain week',
    slides: padSlides(24, 5, [
      { photo: 'snowy-mountain-lake', caption: 'First morning at the lake', narrationMs: 12_000, tags: ['lake'] },
      { photo: 'mountain-hiking-trail', caption: 'The long way up', durationSec: 8, tags: ['hike', 'summer'] },
      { photo: 'summit-sunset', caption: 'We made it just in time', durationSec: 6, narrationMs: 31_000, tags: ['sunset'] },
      { photo: 'forest-stream' },
      { photo: 'osprey-on-a-branch', caption: 'Our neighbor for the week', narrationMs: 8000, tags: ['wildlife'] },
      { photo: 'autumn-mountain-meadow', caption: 'Lunch with a view', narrationMs: 6000, tags: ['hike'] },
      { photo: 'misty-tea-gardens', caption: 'Fog until noon', narrationMs: 4000 },
      { photo: 'heron-by-the-water', caption: 'Nobody moved for ten minutes', narrationMs: 5000, tags: ['lake', 'wildlife'] },
    ]),
  },
  {
    title: 'Just us',
    isLocked: true,
    slides: padSlides(18, 6, [
      { photo: 'sea-waves-at-sunset', caption: 'The evening you said yes', narrationMs: 11_000, tags: ['anniversary', 'sunset'] },
      { photo: 'wine-and-drum-at-home', caption: 'Staying in', tags: ['anniversary'] },
      { photo: 'fig-in-a-red-bowl', caption: 'Breakfast, eventually', durationSec: 6 },
      { photo: 'blue-lit-bridge-at-night', caption: 'The long way home', durationSec: 6 },
    ]),
  },
  {
    title: 'City breaks',
    slides: padSlides(31, 6, [
      { photo: 'rome-colosseum', caption: 'Rome before the crowds', tags: ['city', 'summer'] },
      { photo: 'singapore-skyline-at-dusk', caption: 'Last night on the bay', durationSec: 6, tags: ['city'] },
      { photo: 'barcelona-courtyard', caption: 'Look up', durationSec: 6, narrationMs: 5000, tags: ['city'] },
      { photo: 'city-street-at-sunset', caption: 'Walking back to the hotel', durationSec: 6, tags: ['sunset'] },
      { photo: 'blue-lit-bridge-at-night', durationSec: 6 },
      { photo: 'spice-market-bowls', caption: 'We bought far too much', durationSec: 6, tags: ['food'] },
    ]),
  },
  {
    title: 'The dogs',
    slides: padSlides(9, 5, [
      { photo: 'two-dogs-on-a-balcony', caption: 'Waiting for the mail', narrationMs: 8000, tags: ['dogs'] },
      { photo: 'forest-stream', caption: 'Their favorite swimming spot', tags: ['dogs', 'summer'] },
      { photo: 'otters-at-the-zoo', caption: 'Not dogs, but close', tags: ['wildlife'] },
      { photo: 'dandelions-in-evening-light', caption: 'The evening walk' },
    ]),
  },
  {
    title: 'Garden diary',
    isLocked: true,
    slides: padSlides(5, 5, [
      { photo: 'blue-forget-me-nots', caption: 'From Mom’s seeds', tags: ['garden'] },
      { photo: 'dandelions-in-evening-light', caption: 'I let them stay', tags: ['garden'] },
      { photo: 'fig-in-a-red-bowl', caption: 'The first fig' },
    ]),
  },
  {
    title: 'Desert',
    coverIndex: 2,
    slides: [
      { photo: 'spice-market-bowls', caption: 'Supplies for the road', tags: ['food'] },
      { photo: 'barcelona-courtyard' },
      { photo: 'desert-dune-hike', caption: 'Five of us and one very long dune', tags: ['hike'] },
      { photo: 'city-street-at-sunset', caption: 'Back in town' },
      { photo: 'fig-in-a-red-bowl', tags: ['food'] },
      { photo: 'sea-waves-at-sunset', caption: 'Where the sand meets the sea', tags: ['beach', 'sunset'] },
      { photo: 'singapore-skyline-at-dusk', caption: 'One stop on the way home' },
    ],
  },
];

// biome-ignore format: one slide per line reads as a table.
export const LEGACY_SHOWS: ShowSeed[] = [
  {
    title: 'Summer 2019',
    coverIndex: 1,
    slides: [
      { photo: 'mountain-hiking-trail', caption: 'Setting off', durationSec: 2, narrationMs: 6000, tags: ['hike'] },
      { photo: 'summit-sunset', caption: 'Café at the top', tags: ['hike', 'café'] },
      { photo: 'forest-stream', durationSec: 8 },
    ],
  },
  {
    title: 'Private',
    isLocked: true,
    slides: [
      { photo: 'blue-forget-me-nots', caption: 'For you', narrationMs: 4000, tags: ['anniversary'] },
      { photo: 'summit-sunset', caption: 'The same sunset' },
      { photo: 'wine-and-drum-at-home', caption: 'In the Hidden album' },
    ],
  },
];
