import { encodeUtf8 } from '../text/utf8';

const CHUNK_LENGTH = 32_768;

/** Growing text that is encoded as it arrives, so that reading it never blocks for long. */
export class TextChunks {
  private readonly chunks: Uint8Array[] = [];

  constructor(private pendingText: string) {}

  appendText(text: string): void {
    this.pendingText += text;
    if (this.pendingText.length < CHUNK_LENGTH) return;
    this.chunks.push(encodeUtf8(this.pendingText));
    this.pendingText = '';
  }

  /** The text so far, followed by `suffix`, which is not retained. */
  getChunks(suffix = ''): Uint8Array[] {
    return [...this.chunks, encodeUtf8(this.pendingText + suffix)];
  }
}
