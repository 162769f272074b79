export const MIN_ZOOM = 8;
export const MAX_ZOOM = 18;

export const TILE_SOURCE_ID = 'basemap';

/** Each value names a file in `assets/fonts` and its directory of glyph ranges. */
export const MAP_FONTS = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
};
