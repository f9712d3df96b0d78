import { parseArgs } from 'node:util';
import { parseChoice } from '../../dev/scenarios/parsePreviewOptions';
import { LANGUAGES, type Language } from '../../src/domain/settings/settings';
import { VARIANTS, type VariantName } from './variants';

export interface CaptureOptions {
  /** Prefixes of `<area>/<name>`. An empty list selects every state. */
  filters: string[];
  variantNames: VariantName[];
  language: Language;
  scale: number;
}

export function parseCaptureOptions(): CaptureOptions {
  const allVariantNames = Object.keys(VARIANTS) as VariantName[];
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variants: { type: 'string', default: allVariantNames.join(',') },
      language: { type: 'string', default: 'en' },
      scale: { type: 'string', default: '1' },
    },
  });
  return {
    filters: positionals,
    variantNames: values.variants.split(',').map((name) => parseChoice('--variants', name, allVariantNames)),
    language: parseChoice('--language', values.language, LANGUAGES),
    scale: Number(parseChoice('--scale', values.scale, ['1', '2', '3'])),
  };
}
