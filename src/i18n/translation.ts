/**
 * Requires exactly the keys of the English `Strings`. That includes `_one` keys, which i18next also reads for a
 * Japanese count of 1 because Hermes has no `Intl.PluralRules`.
 */
export type Translation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Translation<Strings[Key]>;
};
