import {openArchive} from './importer/archive';
import {extractPlaces} from './importer/extractPlaces';
import {writeMap} from './output';

async function importMap(filePath: string): Promise<void> {
  const archive = await openArchive(filePath);
  const places = await extractPlaces(archive);
  await writeMap({...archive, places});
  console.log(`Imported ${filePath} with ${places.length} places.`);
}

function reportError(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

const archivePath = process.argv[2];
if (archivePath) {
  importMap(archivePath).catch((error: Error) =>
    reportError(
      `Cannot import ${archivePath}: ${error.message}. The current map is unchanged.`,
    ),
  );
} else {
  reportError('Usage: npm run map:import -- city.pmtiles');
}
