import type { ShowSeed, SlideSeed } from './seedRows';

const PLACES = ['Lisbon', 'Kyoto', 'the lake', 'the coast', 'Montréal', 'home', 'the market'];
const OCCASIONS = ['Morning', 'A long walk', 'Lunch', 'Last light', 'Rain', 'Birthday', 'Sunday'];
const TAGS = ['beach', 'family', 'sunset', 'hike', 'city', 'food', 'summer', 'winter', 'café'];

interface GeneratorOptions {
  showCount: number;
  /** Slides per show. */
  slideCount: number;
  seed?: number;
}

/** A linear congruential generator of values in [0, 1). */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Unlocked shows, equal for equal options. About one slide in ten shares a photo with show 1. */
export function generateShows({ showCount, slideCount, seed = 1 }: GeneratorOptions): ShowSeed[] {
  const random = createRandom(seed);
  const pickItem = (items: string[]) => items[Math.floor(random() * items.length)] as string;
  const generatePhrase = () => `${pickItem(OCCASIONS)}, ${pickItem(PLACES)}`;

  function generateSlide(_: unknown, index: number): SlideSeed {
    return {
      photo: random() < 0.1 ? `show-1-photo-${index + 1}` : undefined,
      caption: random() < 0.5 ? generatePhrase() : '',
      durationSec: 3 + Math.floor(random() * 6),
      tags: TAGS.filter(() => random() < 0.04),
      narrationMs: random() < 0.1 ? 2000 + Math.floor(random() * 18_000) : undefined,
    };
  }

  return Array.from({ length: showCount }, (_, index) => ({
    title: `${generatePhrase()} ${index + 1}`,
    slides: Array.from({ length: slideCount }, generateSlide),
  }));
}
