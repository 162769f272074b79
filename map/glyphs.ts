import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {range} from 'fontnik';
import {MAP_FONTS} from '@/shared/map/mapConstants';
import {writeFile} from './output';
import {PATHS} from './paths';

const RANGE_SIZE = 256;
/** Empty ranges are written too: MapLibre Native drops a whole tile when one range is missing. */
const RANGE_COUNT = 256;

const renderRange = promisify(range);

async function writeFontGlyphs(fontName: string): Promise<void> {
  const fontPath = path.join(PATHS.fonts, `${fontName}.ttf`);
  const font = fs.readFileSync(fontPath);
  const fontModifiedMs = fs.statSync(fontPath).mtimeMs;

  async function writeRangeIfStale(start: number): Promise<void> {
    const end = start + RANGE_SIZE - 1;
    const rangePath = path.join(PATHS.glyphs, fontName, `${start}-${end}.pbf`);
    const rangeStats = fs.statSync(rangePath, {throwIfNoEntry: false});
    if (!rangeStats || rangeStats.mtimeMs < fontModifiedMs) {
      writeFile(rangePath, await renderRange({font, start, end}));
    }
  }

  await Promise.all(
    Array.from({length: RANGE_COUNT}, (_, index) =>
      writeRangeIfStale(index * RANGE_SIZE),
    ),
  );
}

export async function writeGlyphs(): Promise<void> {
  await Promise.all(Object.values(MAP_FONTS).map(writeFontGlyphs));
}
