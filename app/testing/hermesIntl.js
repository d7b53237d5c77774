// Leaves `Intl` with only the parts that Hermes has.
const IN_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const part of Object.getOwnPropertyNames(Intl)) {
  if (!IN_HERMES.includes(part)) delete Intl[part];
}
