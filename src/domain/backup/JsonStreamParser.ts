import { Tokenizer, TokenParser, TokenType, type ParsedTokenInfo } from '@streamparser/json';
import { BackupError } from './BackupError';
import { MAX_NESTING_DEPTH } from './backupFormat';

/** The object keys from the root to a value. An array's level is null. */
export type JsonPath = readonly (string | null)[];

export interface JsonStreamHandlers {
  /** Receives each complete value, innermost first. Returning true removes it from its parent array. */
  consumeValue(path: JsonPath, value: unknown): boolean;
  /** Selects the strings that are too large to hold. Their value is only what follows the last prefix. */
  isStreamedString(path: JsonPath): boolean;
  consumeStringPrefix(prefix: string): void;
}

/** The length of `\uXXXX`. */
const MAX_ESCAPE_LENGTH = 6;

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') backslashCount += 1;
  return backslashCount % 2 === 1;
}

function findClosingQuote(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== -1 && isEscaped(text, index)) index = text.indexOf('"', index + 1);
  return index;
}

/** Returns a length, near that of `literal`, at which it can be cut without splitting an escape. */
function findPrefixLength(literal: string): number {
  const index = literal.lastIndexOf('\\');
  if (index === -1 || index <= literal.length - MAX_ESCAPE_LENGTH) return literal.length;
  return isEscaped(literal, index) ? index - 1 : index;
}

/**
 * Parses one JSON document from chunks of UTF-8. @streamparser/json checks the grammar and builds the values,
 * but string literals go to `JSON.parse`: the library's tokenizer would drop U+FEFF from text, hold a 28 MB
 * base64 value whole, and read each of its bytes in JavaScript.
 */
export class JsonStreamParser {
  /** True once there is more than white space. */
  hasStarted = false;

  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private readonly tokenizer = new Tokenizer();
  private readonly tokenParser = new TokenParser();
  private readonly path: (string | null)[] = [];
  /** The literals that the tokenizer is about to report as `""`, last first. */
  private literals: string[] = [];
  private unfinishedLiteral = '';
  private previousToken: ParsedTokenInfo | null = null;

  constructor(private readonly handlers: JsonStreamHandlers) {
    this.tokenizer.onToken = (token) => this.handleToken(token);
    this.tokenParser.onValue = ({ value, parent }) => {
      if (handlers.consumeValue(this.path, value) && Array.isArray(parent)) parent.pop();
    };
  }

  get isEnded(): boolean {
    return this.tokenParser.isEnded && this.unfinishedLiteral === '';
  }

  /** Returns the number of characters in `bytes`. Throws for invalid UTF-8 or JSON, and what a handler throws. */
  writeBytes(bytes: Uint8Array): number {
    const chunk = this.decoder.decode(bytes, { stream: true });
    this.hasStarted ||= chunk.trim() !== '';
    const text = this.unfinishedLiteral + chunk;
    let structure = '';
    let startIndex = 0;
    let openingIndex = text.indexOf('"');
    while (openingIndex !== -1) {
      const closingIndex = findClosingQuote(text, openingIndex);
      if (closingIndex === -1) break;
      structure += `${text.slice(startIndex, openingIndex)}""`;
      this.literals.push(text.slice(openingIndex, closingIndex + 1));
      startIndex = closingIndex + 1;
      openingIndex = text.indexOf('"', startIndex);
    }
    const endIndex = openingIndex === -1 ? text.length : openingIndex;

    this.literals.reverse();
    this.tokenizer.write(structure + text.slice(startIndex, endIndex));
    this.unfinishedLiteral = this.streamPrefix(text.slice(endIndex));
    return chunk.length;
  }

  /** Returns the part of `literal` that must wait for the next chunk. */
  private streamPrefix(literal: string): string {
    const isValue = this.previousToken?.token === TokenType.COLON;
    if (literal === '' || !isValue || !this.handlers.isStreamedString(this.path)) return literal;
    const prefixLength = findPrefixLength(literal);
    this.handlers.consumeStringPrefix(JSON.parse(`${literal.slice(0, prefixLength)}"`) as string);
    return `"${literal.slice(prefixLength)}`;
  }

  private handleToken(token: ParsedTokenInfo): void {
    switch (token.token) {
      case TokenType.STRING:
        token.value = JSON.parse(this.literals.pop() ?? '') as string;
        break;
      case TokenType.COLON:
        this.path[this.path.length - 1] = String(this.previousToken?.value);
        break;
      case TokenType.LEFT_BRACE:
      case TokenType.LEFT_BRACKET:
        if (this.path.push(null) > MAX_NESTING_DEPTH) {
          throw new BackupError({ type: 'limitExceeded' }, `nesting depth exceeds ${MAX_NESTING_DEPTH}`);
        }
        break;
      case TokenType.RIGHT_BRACE:
      case TokenType.RIGHT_BRACKET:
        this.path.pop();
        break;
      default:
    }
    this.previousToken = token;
    this.tokenParser.write(token);
  }
}
