export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

/** Characters that Unicode decomposition leaves as they are. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  ı: 'i',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Returns the key under which two names count as the same name. */
export function normalizeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Removes case, accents, typographic quotes and repeated white space. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(
      /[^ -~]/g,
      character => SEARCH_REPLACEMENTS[character] ?? character,
    )
    .replace(/\s+/g, ' ')
    .trim();
}
