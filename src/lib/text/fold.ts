// Letters and marks that Unicode doesn't decompose into a plain form.
const plainForms: Record<string, string> = {
  'ß': 'ss',
  'æ': 'ae',
  'œ': 'oe',
  'ø': 'o',
  'ł': 'l',
  'đ': 'd',
  'ð': 'd',
  'ħ': 'h',
  'ı': 'i',
  'þ': 'th',
  'ς': 'σ',
  '‘': '\'',
  '’': '\'',
  'ʼ': '\'',
  '“': '"',
  '”': '"',
};
const specialLetters = new RegExp(`[${Object.keys(plainForms).join('')}]`, 'g');

// Only these marks are accents: those of Japanese, Hindi or Thai spell a different word.
const accents = /[\u0300-\u036F]/g;

// Full-width forms and Latin ligatures. NFKD on everything would also turn emoji such as ™️ into letters.
const compatibilityForms = /[\u0132\u017F\u3000\uFB00-\uFB06\uFF01-\uFF9F]/gi;

/** Folds case and accents for matching: "Küche" and "KUCHE" give the same text. */
export function foldText(text: string): string {
  return text
    .replace(compatibilityForms, form => form.normalize('NFKD'))
    .toLowerCase()
    .normalize('NFD')
    .replace(accents, '')
    .replace(specialLetters, letter => plainForms[letter] ?? letter)
    .normalize('NFC');
}
