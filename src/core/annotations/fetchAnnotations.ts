import { assertSuccessStatus } from '../network/RequestError';
import { sendHttpsRequest } from '../network/sendHttpsRequest';
import { MAX_ANNOTATION_FILE_BYTES, type Annotation } from './Annotation';
import { parseAnnotations } from './parseAnnotations';

/** Enough for the largest file at 1.5 Mbit/s. */
const DOWNLOAD_TIMEOUT_MS = 30_000;

export async function fetchAnnotations(annotationsUrl: string): Promise<Annotation[]> {
  const { status, bodyBytes } = await sendHttpsRequest({
    method: 'GET',
    url: annotationsUrl,
    headers: { Accept: 'application/json' },
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    maxResponseBytes: MAX_ANNOTATION_FILE_BYTES,
  });
  assertSuccessStatus(status);
  return parseAnnotations(bodyBytes);
}
