import type { ContentInput } from '@coaching/core/content/item';
import { EQUIPMENT, LEVELS, MUSCLES } from '@coaching/core/content/traits';
import { SAMPLE_EXERCISES } from '../../../demo/sample-exercises';
import type { Deps } from '../../../deps';
import type { Viewer } from '../../account/sessions';
import { readyVideo } from '../../uploads/testing/uploads';
import { addContent } from '../editing';

const nth = <Item>(items: readonly Item[], index: number) => items[index % items.length]!;

/** `size` exercises with a video and a poster, and a fifth as many articles. Gives the exercises' ids. */
export async function addLibrary(deps: Deps, coach: Viewer, size: number) {
  const { id: videoId } = await readyVideo(deps);
  const exercises = Array.from({ length: size }, (_, index): ContentInput => {
    const { title, body, cues, mistakes } = nth(SAMPLE_EXERCISES, index);
    const traits = {
      muscles: [nth(MUSCLES, index), nth(MUSCLES, index >> 1)],
      equipment: [nth(EQUIPMENT, index >> 3)],
      level: nth(LEVELS, index),
    };
    return { category: 'exercise', title: `${title} ${index + 1}`, body, cues, mistakes, videoId, ...traits };
  });
  const articles = exercises
    .slice(0, size / 5)
    .map(({ body }, index): ContentInput => ({ category: 'mindset', title: `Článok ${index + 1}`, body }));
  await addContent(deps, coach, articles);
  return addContent(deps, coach, exercises);
}
