import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {TileType} from 'pmtiles';
import {PATHS} from '../../map/paths';
import {createArchive, TILE_DATA} from './archiveFactory';

let projectDirectory: string;

function resolvePath(...segments: string[]) {
  return path.join(projectDirectory, ...segments);
}

function readJson(filePath: string) {
  return JSON.parse(fs.readFileSync(resolvePath(filePath), 'utf8'));
}

function runScript(scriptPath: string, ...args: string[]) {
  return spawnSync(
    path.resolve('node_modules/.bin/tsx'),
    [
      '--tsconfig',
      path.resolve('tsconfig.json'),
      path.resolve(scriptPath),
      ...args,
    ],
    {cwd: projectDirectory, encoding: 'utf8'},
  );
}

function importArchive(contents: Buffer) {
  fs.writeFileSync(resolvePath('city.pmtiles'), contents);
  return runScript('map/import.ts', 'city.pmtiles');
}

beforeEach(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bikam-map-'));
  for (const directory of [PATHS.fonts, PATHS.sources]) {
    fs.cpSync(directory, resolvePath(directory), {recursive: true});
  }
});

afterEach(() => fs.rmSync(projectDirectory, {recursive: true}));

describe('map:build', () => {
  it('writes the overview tiles and all 256 glyph ranges', () => {
    runScript('map/build.ts');

    expect(
      fs.readFileSync(resolvePath(PATHS.tiles, '13/4806/3378.pbf'), 'utf8'),
    ).toContain('Tahrir Square');
    expect(
      fs.readdirSync(resolvePath(PATHS.glyphs, 'IBMPlexSansArabic-Regular')),
    ).toHaveLength(256);
  });

  it('keeps an imported map', () => {
    importArchive(createArchive());

    const {status} = runScript('map/build.ts');

    expect(status).toBe(0);
    expect(readJson(PATHS.metadata).source).toBe('import');
  });
});

describe('map:import', () => {
  it('writes the tiles uncompressed', () => {
    importArchive(createArchive());

    expect(fs.readFileSync(resolvePath(PATHS.tiles, '8/150/105.pbf'))).toEqual(
      TILE_DATA,
    );
  });

  it('takes the bounds and a plain-text attribution from the archive', () => {
    importArchive(createArchive());

    expect(readJson(PATHS.metadata)).toEqual({
      source: 'import',
      bounds: {west: 31, south: 30, east: 31.5, north: 30.5},
      center: {lat: 30.25, lng: 31.25},
      maxTileZoom: 8,
      attribution: '© Test Data',
    });
  });

  it('lists each named place inside the bounds once', () => {
    importArchive(createArchive());

    expect(readJson(PATHS.places)).toMatchObject([
      {name: {en: 'Test District'}, category: 'district'},
      {
        name: {en: 'Test Hospital', ar: 'مستشفى الاختبار'},
        district: {en: 'Test District'},
        category: 'hospital',
        lat: 30.14513,
        lng: 31.28906,
      },
      {name: {en: 'Test Street'}, category: 'street'},
    ]);
  });

  it.each([
    ['a text file', Buffer.from('<html>'), 'not a PMTiles archive'],
    ['an empty file', Buffer.alloc(0), 'not a PMTiles archive'],
    ['raster tiles', createArchive({tileType: TileType.Png}), 'tileType=Png'],
    ['a partial download', createArchive().subarray(0, -10), 'truncated'],
    [
      'another schema',
      createArchive({layers: ['places']}),
      'missing layers earth, roads',
    ],
    [
      'a whole country',
      createArchive({bounds: [25, 22, 36, 32]}),
      'span 11.0 degrees',
    ],
    [
      'missing zoom levels',
      createArchive({zoomRange: [12, 15]}),
      'do not include zoom 8',
    ],
  ])('rejects %s and names the cause', (_, contents, expectedMessage) => {
    expect(importArchive(contents)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });

  it('keeps the current map when a tile is corrupt', () => {
    importArchive(createArchive());

    const {stderr} = importArchive(
      createArchive({compressedTile: Buffer.from('corrupt')}),
    );

    expect(stderr).toContain('The current map is unchanged.');
    expect(fs.readFileSync(resolvePath(PATHS.tiles, '8/150/105.pbf'))).toEqual(
      TILE_DATA,
    );
  });
});
