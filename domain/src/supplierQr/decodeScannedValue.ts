import { createSinglebyteDecoder } from '@exodus/bytes/single-byte.js';

const SINGLE_BYTE_CHARSETS: Record<string, string> = { '1': 'windows-1251', '3': 'koi8-r' };

const FIRST_HALF_WIDTH_KATAKANA = 0xff61;
const KATAKANA_TO_BYTE_OFFSET = 0xfec0;

/** Every character maps to one byte: Latin-1 or half-width katakana. */
const BYTE_PER_CHARACTER_PATTERN = /^[\t-\xff\uff61-\uff9f]*$/;

/** Anything other than ASCII, Russian letters and typographic punctuation. */
const UNEXPECTED_CHARACTER_PATTERN = /[^\s -~А-яЁё№«»°²³·×§₽\u2010-\u201f•…]/;

/**
 * Restores a value that the scanner delivered one byte per character, using the charset that the
 * code declares. Returns null when the value is garbled in any other way.
 */
export function decodeScannedValue(value: string, charsetDigit: string): string | null {
  const charset = SINGLE_BYTE_CHARSETS[charsetDigit];
  let text = value.normalize('NFC');
  if (charset && BYTE_PER_CHARACTER_PATTERN.test(value)) {
    const bytes = Uint8Array.from(value, (character) => {
      const code = character.charCodeAt(0);
      return code >= FIRST_HALF_WIDTH_KATAKANA ? code - KATAKANA_TO_BYTE_OFFSET : code;
    });
    text = createSinglebyteDecoder(charset, true)(bytes);
  }
  const isLost = UNEXPECTED_CHARACTER_PATTERN.test(text) || text.includes('???');
  return isLost ? null : text;
}
