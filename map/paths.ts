import path from 'node:path';

export const MAP_DIRECTORY = __dirname;

export interface OutputPaths {
  tiles: string;
  glyphs: string;
  stagedTiles: string;
  metadata: string;
  places: string;
}

/** `generated` is shipped as assets, and the JSON in `build` is imported by the JavaScript bundle. */
export function getOutputPaths(outputDirectory: string): OutputPaths {
  return {
    tiles: path.join(outputDirectory, 'generated/map/tiles'),
    glyphs: path.join(outputDirectory, 'generated/map/glyphs'),
    stagedTiles: path.join(outputDirectory, 'build/staged-tiles'),
    metadata: path.join(outputDirectory, 'build/metadata.json'),
    places: path.join(outputDirectory, 'build/places.json'),
  };
}
