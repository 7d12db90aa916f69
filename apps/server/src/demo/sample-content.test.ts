import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { SAMPLE_EXERCISES } from './sample-exercises';
import { SAMPLE_PLANS } from './sample-plans';

const slugs = SAMPLE_EXERCISES.map(({ slug }) => slug);
const days = SAMPLE_PLANS.flatMap((plan) => plan.days);

describe('sample content', () => {
  it('refers only to exercises that exist', () => {
    const referred = [
      ...SAMPLE_EXERCISES.flatMap(({ easier, harder }) => [...easier, ...harder]),
      ...days.flatMap((day) => day.exercises).flatMap(({ slug, substitutes }) => [slug, ...substitutes]),
    ];
    expect(referred.filter((slug) => !slugs.includes(slug))).toEqual([]);
  });

  it('has a clip and a poster for every exercise', () => {
    const files = readdirSync(new URL('../../assets/demo', import.meta.url));
    const needed = slugs.flatMap((slug) => [`${slug}.mp4`, `${slug}.jpg`]);
    expect(needed.filter((file) => !files.includes(file))).toEqual([]);
  });

  it('gives every exercise its own slug', () => {
    expect(new Set(slugs).size).toBe(slugs.length);
  });
});
