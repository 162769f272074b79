/** Written by `npm run map:build`. Declared here so that type checking needs no build. */
declare module '@map/metadata.json' {
  import type {MapMetadata} from '@/shared/map/mapMetadata';

  const metadata: MapMetadata;
  export default metadata;
}
