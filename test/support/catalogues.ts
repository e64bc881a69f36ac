import { de } from '../../src/i18n/de';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { fr } from '../../src/i18n/fr';
import { it } from '../../src/i18n/it';
import { nl } from '../../src/i18n/nl';
import { pt } from '../../src/i18n/pt';

export const CATALOGUES_BY_LOCALE = {
  'en-GB': en,
  'es-ES': es,
  'it-IT': it,
  'de-DE': de,
  'fr-FR': fr,
  'pt-PT': pt,
  'nl-NL': nl,
};
