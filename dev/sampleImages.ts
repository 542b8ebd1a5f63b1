import type { Size } from '@/types/photoLibrary';

/** The files of sample-photos/, by name without extension. */
export const SAMPLE_IMAGE_SIZES: Record<string, Size> = {
  'autumn-mountain-meadow': { width: 1600, height: 1065 },
  'barcelona-courtyard': { width: 1600, height: 1067 },
  'blue-forget-me-nots': { width: 1200, height: 1600 },
  'blue-lit-bridge-at-night': { width: 1600, height: 1066 },
  'city-street-at-sunset': { width: 1600, height: 900 },
  'dandelions-in-evening-light': { width: 1200, height: 1600 },
  'desert-dune-hike': { width: 1200, height: 1600 },
  'fig-in-a-red-bowl': { width: 1600, height: 1082 },
  'forest-stream': { width: 1200, height: 1600 },
  'heron-by-the-water': { width: 1200, height: 1600 },
  'misty-tea-gardens': { width: 1600, height: 1067 },
  'mountain-hiking-trail': { width: 1600, height: 1200 },
  'osprey-on-a-branch': { width: 1200, height: 1600 },
  'otters-at-the-zoo': { width: 1600, height: 900 },
  'rome-colosseum': { width: 1200, height: 1600 },
  'sea-waves-at-sunset': { width: 1600, height: 1067 },
  'singapore-skyline-at-dusk': { width: 1600, height: 900 },
  'snowy-mountain-lake': { width: 1600, height: 900 },
  'spice-market-bowls': { width: 1600, height: 1067 },
  'summit-sunset': { width: 1600, height: 1067 },
  'two-dogs-on-a-balcony': { width: 1200, height: 1600 },
  'wine-and-drum-at-home': { width: 1200, height: 1600 },
};

export const SAMPLE_IMAGE_NAMES = Object.keys(SAMPLE_IMAGE_SIZES);

export const HIDDEN_IMAGE_NAMES = [
  'fig-in-a-red-bowl',
  'sea-waves-at-sunset',
  'wine-and-drum-at-home',
];
