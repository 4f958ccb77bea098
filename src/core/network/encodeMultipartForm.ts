import { v4 as createUuid } from 'uuid';

import { concatBytes } from '../concatBytes';
import { encodeUtf8 } from '../text/utf8';

interface FilePart {
  fieldName: string;
  fileName: string;
  type: string;
  bytes: Uint8Array;
}

/**
 * Replaces `FormData`, whose `Blob` parts cannot hold bytes in React Native. Field and file names
 * are not escaped, so they must be constants.
 */
export function encodeMultipartForm(
  fields: Record<string, string | number>,
  file: FilePart,
): { contentType: string; body: Uint8Array } {
  const boundary = createUuid();
  const partStart = `--${boundary}\r\nContent-Disposition: form-data;`;
  const textParts = Object.entries(fields).map(
    ([name, value]) => `${partStart} name="${name}"\r\n\r\n${value}\r\n`,
  );
  const fileHeader =
    `${partStart} name="${file.fieldName}"; filename="${file.fileName}"\r\n` +
    `Content-Type: ${file.type}\r\n\r\n`;
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    body: concatBytes([
      encodeUtf8(textParts.join('') + fileHeader),
      file.bytes,
      encodeUtf8(`\r\n--${boundary}--\r\n`),
    ]),
  };
}
