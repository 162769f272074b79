/** Written by `npm run map:build`. Declared here so that type checking needs no build. */
declare module '@map/places.json' {
  const places: unknown[];
  export default places;
}
