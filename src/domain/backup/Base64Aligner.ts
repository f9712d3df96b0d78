const NON_ALPHABET_PATTERN = /[^A-Za-z0-9+/]/;
const GROUP_LENGTH = 4;

/**
 * Regroups the chunks of one base64 value so that each decodes by itself, and validates them, because the
 * native decoders skip invalid characters. Line breaks and missing padding are accepted.
 */
export class Base64Aligner {
  private remainder = '';
  private characterCount = 0;
  private hasPadding = false;
  private hasInvalidCharacter = false;

  /** The decoded size of the chunks so far. */
  get byteCount(): number {
    return Math.floor((this.characterCount * 3) / GROUP_LENGTH);
  }

  /** Meaningful after the last chunk. */
  get isValid(): boolean {
    return !this.hasInvalidCharacter && this.characterCount > 0 && this.remainder.length !== 1;
  }

  /** Returns the complete groups. After an invalid character it returns only empty strings. */
  alignChunk(chunk: string): string {
    const characters = this.extractCharacters(chunk);
    if (this.hasInvalidCharacter) return '';
    this.characterCount += characters.length;
    const text = this.remainder + characters;
    const alignedLength = text.length - (text.length % GROUP_LENGTH);
    this.remainder = text.slice(alignedLength);
    return text.slice(0, alignedLength);
  }

  /** Returns the incomplete last group with its padding, or an empty string. */
  getLastGroup(): string {
    return this.isValid && this.remainder !== '' ? this.remainder.padEnd(GROUP_LENGTH, '=') : '';
  }

  private extractCharacters(chunk: string): string {
    const endIndex = this.hasPadding ? 0 : chunk.search(NON_ALPHABET_PATTERN);
    if (endIndex === -1) return chunk;

    const [characters = '', ...afterPadding] = chunk.slice(endIndex).replace(/\s/g, '').split('=');
    const isDataAfterPadding = afterPadding.join('') !== '' || (this.hasPadding && characters !== '');
    this.hasInvalidCharacter ||= isDataAfterPadding || NON_ALPHABET_PATTERN.test(characters);
    this.hasPadding ||= afterPadding.length > 0;
    return chunk.slice(0, endIndex) + characters;
  }
}
