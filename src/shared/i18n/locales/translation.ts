type ArabicPluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ExpandPluralKey<Key> = Key extends `${infer Base}_other`
  ? `${Base}_${ArabicPluralForm}`
  : Key;

/** The keys of an English section, with all six Arabic plural forms for each `_other` key. */
export type Translation<Section> = {
  [Key in keyof Section as ExpandPluralKey<Key>]: Section[Key] extends string
    ? string
    : Translation<Section[Key]>;
};
