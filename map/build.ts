import {writeGlyphs} from './glyphs';
import {hasImportedMap, writeMap} from './output';
import {readOverviewMap} from './overview/overviewMap';
import {MAP_DIRECTORY} from './paths';

async function buildMap(): Promise<void> {
  await writeGlyphs(MAP_DIRECTORY);
  if (hasImportedMap(MAP_DIRECTORY)) {
    console.log(
      'Kept the imported map. Delete map/generated to return to the overview map.',
    );
    return;
  }
  const map = readOverviewMap();
  await writeMap(map, MAP_DIRECTORY);
  console.log(`Built the overview map with ${map.places.length} places.`);
}

void buildMap();
