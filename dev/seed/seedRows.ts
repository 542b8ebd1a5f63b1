import type { PhotoStatus } from '@/types/entities';
import type { SqlExecutor } from '@/types/storage';

export interface SlideSeed {
  /** The asset identifier. Each sample image's name is one; any other value adds an asset. */
  photo?: string;
  photoStatus?: PhotoStatus;
  caption?: string;
  durationSec?: number;
  tags?: string[];
  narrationMs?: number;
}

export interface ShowSeed {
  title: string;
  isLocked?: boolean;
  coverIndex?: number;
  /** A number stands for that many default slides. */
  slides?: SlideSeed[] | number;
}

type Row = Record<string, string | number | boolean | null>;

const HOUR_MS = 60 * 60 * 1000;

/**
 * Expands seeds into version 1 rows. The first show is the most recently edited one. Identifiers
 * count from 1: `show-1`, `show-1-slide-2`, its asset `show-1-photo-2` and its narration file
 * `show-1-slide-2.m4a`.
 */
export function buildRows(showSeeds: readonly ShowSeed[]) {
  const shows = showSeeds.map(({ title, isLocked = false, coverIndex }, index) => {
    const id = `show-${index + 1}`;
    const createdAt = new Date(Date.now() - (index + 1) * HOUR_MS).toISOString();
    const coverSlideId = coverIndex === undefined ? null : `${id}-slide-${coverIndex + 1}`;
    return { id, title, isLocked, coverSlideId, createdAt, updatedAt: createdAt };
  });

  const entries = shows.flatMap(({ id: showId, createdAt }, showIndex) => {
    const slides = showSeeds[showIndex]?.slides ?? [];
    const seeds = typeof slides === 'number' ? Array<SlideSeed>(slides).fill({}) : slides;
    return seeds.map((seed, position) => {
      const id = `${showId}-slide-${position + 1}`;
      const slide = {
        id,
        showId,
        photoAssetId: seed.photo ?? `${showId}-photo-${position + 1}`,
        position,
        durationSec: seed.durationSec ?? 5,
        caption: seed.caption ?? '',
        narrationId: seed.narrationMs ? `${id}-narration` : null,
        createdAt,
      };
      return { seed, slide };
    });
  });

  const photoStatuses = new Map<string, PhotoStatus>();
  for (const { seed, slide } of entries) {
    const status = seed.photoStatus ?? photoStatuses.get(slide.photoAssetId) ?? 'ready';
    photoStatuses.set(slide.photoAssetId, status);
  }
  const tagNames = new Set(entries.flatMap(({ seed }) => seed.tags ?? []));

  return {
    shows,
    photoStatuses,
    slides: entries.map(({ slide }) => slide),
    narrations: entries.flatMap(({ seed: { narrationMs }, slide }) =>
      narrationMs
        ? {
            id: slide.narrationId,
            slideId: slide.id,
            filePath: `${slide.id}.m4a`,
            durationMs: narrationMs,
            recordedAt: slide.createdAt,
          }
        : [],
    ),
    tags: [...tagNames].map((name) => ({ id: `tag-${name}`, name })),
    slideTags: entries.flatMap(({ seed, slide }) =>
      (seed.tags ?? []).map((name) => ({ slideId: slide.id, tagId: `tag-${name}` })),
    ),
  };
}

/** Inserts any number of rows with one statement. The first row's keys name the columns. */
export async function insertRows(executor: SqlExecutor, table: string, rows: readonly Row[]) {
  if (rows[0]) {
    const columns = Object.keys(rows[0]);
    const values = columns.map((_, index) => `value ->> ${index}`);
    await executor.execute(
      `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
      [JSON.stringify(rows.map(Object.values))],
    );
  }
}

export async function updateSettings(executor: SqlExecutor, settings: Partial<Row>) {
  for (const [column, value = null] of Object.entries(settings)) {
    await executor.execute(`UPDATE Settings SET ${column} = ?`, [
      typeof value === 'boolean' ? Number(value) : value,
    ]);
  }
}
