/** Whether `bytes` hold `text`: plain, percent-encoded, or within a base64 or base64url string. */
export function containsText(bytes: Uint8Array, text: string): boolean {
  const rawContent = Buffer.from(bytes).toString('latin1');
  const decodedContent = rawContent.replace(/%([0-9a-f]{2})/gi, (_match, hexDigits) =>
    String.fromCharCode(parseInt(hexDigits, 16)),
  );
  const patterns = [
    text,
    ...listBase64Patterns(text, 'base64'),
    ...listBase64Patterns(text, 'base64url'),
  ];
  return patterns.some(
    (pattern) => rawContent.includes(pattern) || decodedContent.includes(pattern),
  );
}

/** One per offset in a 3-byte group, without the characters that depend on neighboring bytes. */
function listBase64Patterns(text: string, encoding: BufferEncoding): string[] {
  return [0, 1, 2].map((offset) => {
    const bytes = Buffer.from(' '.repeat(offset) + text);
    return bytes
      .toString(encoding)
      .slice(Math.ceil((offset * 4) / 3), Math.floor((bytes.length * 4) / 3));
  });
}
