/** A signed address gets a new query with each reply, so the cache knows a picture by its path alone. */
export function pictureSource(url: string): { uri: string; cacheKey: string } {
  return { uri: url, cacheKey: url.replace(/\?.*/, '') };
}
