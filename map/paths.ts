/**
 * Relative to the project root, where npm runs scripts. `map/generated` is shipped as assets,
 * and the JSON in `map/build` is imported by the JavaScript bundle.
 */
export const PATHS = {
  fonts: 'assets/fonts',
  sources: 'map/sources',
  tiles: 'map/generated/map/tiles',
  glyphs: 'map/generated/map/glyphs',
  stagedTiles: 'map/build/staged-tiles',
  metadata: 'map/build/metadata.json',
  places: 'map/build/places.json',
};
