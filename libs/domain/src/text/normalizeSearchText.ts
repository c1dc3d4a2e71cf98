// Letters that Unicode does not decompose: small capitals, stroked letters and ligatures.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ...mapLetters('ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘꞯʀꜱᴛᴜᴠᴡʏᴢ', 'abcdefghijklmnopqrstuvwyz'),
  ...mapLetters('🅐🅑🅒🅓🅔🅕🅖🅗🅘🅙🅚🅛🅜🅝🅞🅟🅠🅡🅢🅣🅤🅥🅦🅧🅨🅩', 'abcdefghijklmnopqrstuvwxyz'),
  ...mapLetters('🅰🅱🅲🅳🅴🅵🅶🅷🅸🅹🅺🅻🅼🅽🅾🅿🆀🆁🆂🆃🆄🆅🆆🆇🆈🆉', 'abcdefghijklmnopqrstuvwxyz'),
  ...mapLetters('øłđħıς‘’“”', 'oldhiσ\'\'""'),
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Each term adds a table scan, so a pasted page of text would block the app for seconds. */
const MAX_SEARCH_TERM_COUNT = 20;

const NON_ASCII_PATTERN = /[\u0080-\u{10ffff}]/gu;

// Accents, Hebrew and Arabic vowel points, variation selectors and zero-width characters. Other
// combining marks stay, because in Indic scripts and kana they distinguish words.
const IGNORED_CODE_POINT_RANGES = [
  [0x0300, 0x036f],
  [0x0483, 0x0489],
  [0x0591, 0x05bd],
  [0x05c1, 0x05c2],
  [0x064b, 0x065f],
  [0x1ab0, 0x1aff],
  [0x1dc0, 0x1dff],
  [0x200b, 0x200f],
  [0x20d0, 0x20ff],
  [0xfe00, 0xfe0f],
] as const;

function mapLetters(sources: string, targets: string): Record<string, string> {
  return Object.fromEntries(
    Array.from(sources, (source, index) => [source, targets.charAt(index)]),
  );
}

function normalizeCharacter(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  const isIgnored = IGNORED_CODE_POINT_RANGES.some(
    ([first, last]) => codePoint >= first && codePoint <= last,
  );
  return isIgnored ? '' : (LETTER_REPLACEMENTS[character] ?? character);
}

/** Folds case, accents and decorative letters, so that "𝓩𝓸ë" and "zoe" become the same text. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(NON_ASCII_PATTERN, normalizeCharacter);
}

/** Splits `searchInput` into its first distinct normalized terms. A match contains every term. */
export function parseSearchTerms(searchInput: string): string[] {
  const terms = normalizeSearchText(searchInput).match(/\S+/g) ?? [];
  return [...new Set(terms)].slice(0, MAX_SEARCH_TERM_COUNT);
}
