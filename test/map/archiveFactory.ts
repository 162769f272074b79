import {gzipSync} from 'node:zlib';
import {Compression, TileType, zxyToTileId} from 'pmtiles';
import {fromGeojsonVt} from 'vt-pbf';

const HEADER_LENGTH = 127;
/** Covers 30.94° to 32.34° east and 29.54° to 30.75° north. */
const TILE_ID = zxyToTileId(8, 150, 105);

function createPoint(offset: number, tags: object) {
  return {type: 1, geometry: [[offset, 2048]], tags};
}

function createLine(offset: number, tags: object) {
  return {
    type: 2,
    geometry: [
      [
        [offset, 2000],
        [offset, 2100],
      ],
    ],
    tags,
  };
}

const FEATURES_BY_LAYER = {
  places: [createPoint(1000, {kind: 'neighbourhood', name: 'Test District'})],
  pois: [
    createPoint(1024, {
      kind: 'hospital',
      name: 'مستشفى الاختبار',
      'name:en': 'Test Hospital',
    }),
    createPoint(1030, {kind: 'bench', name: 'Unsupported Kind'}),
    createPoint(4000, {kind: 'hospital', name: 'Out Of Bounds'}),
  ],
  roads: [
    createLine(1010, {kind: 'minor_road', name: 'Test Street'}),
    createLine(1020, {kind: 'minor_road', name: 'Test Street'}),
    createLine(1040, {kind: 'minor_road'}),
  ],
};

export const TILE_DATA = Buffer.from(
  fromGeojsonVt(
    Object.fromEntries(
      Object.entries(FEATURES_BY_LAYER).map(([name, features]) => [
        name,
        {features},
      ]),
    ) as never,
  ),
);

function encodeVarint(value: number): number[] {
  return value < 128
    ? [value]
    : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

/** Encodes a gzip-compressed PMTiles version 3 archive with a single tile at zoom 8. */
export function createArchive({
  tileType = TileType.Mvt,
  layers = ['earth', 'roads', 'places'],
  bounds = [31, 30, 31.5, 30.5],
  zoomRange = [8, 8],
  compressedTile = gzipSync(TILE_DATA),
} = {}) {
  const directory = gzipSync(
    Buffer.from(
      [1, TILE_ID, 1, compressedTile.length, 1].flatMap(encodeVarint),
    ),
  );
  const metadata = gzipSync(
    JSON.stringify({
      attribution: '<a href="https://example.com">&copy; Test Data</a>',
      vector_layers: layers.map(id => ({id})),
    }),
  );
  const leafDirectories = Buffer.alloc(0);
  const sections = [directory, metadata, leafDirectories, compressedTile];

  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('PMTiles\x03');
  let offset = HEADER_LENGTH;
  sections.forEach((section, index) => {
    header.writeBigUInt64LE(BigInt(offset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(section.length), 16 + index * 16);
    offset += section.length;
  });
  header.set([Compression.Gzip, Compression.Gzip, tileType, ...zoomRange], 97);
  bounds.forEach((degrees, index) =>
    header.writeInt32LE(degrees * 1e7, 102 + index * 4),
  );
  return Buffer.concat([header, ...sections]);
}
