import {writeGlyphs} from './glyphs';
import {hasImportedMap, writeMap} from './output';
import {readOverviewMap} from './overview/overviewMap';

async function buildMap(): Promise<void> {
  await writeGlyphs();
  if (hasImportedMap()) {
    console.log(
      'Kept the imported map. Delete map/generated to return to the overview map.',
    );
    return;
  }
  const map = readOverviewMap();
  await writeMap(map);
  console.log(`Built the overview map with ${map.places.length} places.`);
}

void buildMap();
