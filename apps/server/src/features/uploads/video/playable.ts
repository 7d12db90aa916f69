/** What every phone decodes: Full HD at 60 frames a second. */
export const LONGEST_SIDE = 1920;
export const MOST_FRAMES = 60;
