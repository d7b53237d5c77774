// Hermes has no Intl.PluralRules, which i18next needs for Russian.
import 'intl-pluralrules';
