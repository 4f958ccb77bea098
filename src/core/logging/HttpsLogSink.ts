import * as v from 'valibot';

import { appendUrlPath } from '../network/httpsUrl';
import { assertSuccessStatus, RequestError } from '../network/RequestError';
import { sendHttpsRequest, type HttpsRequest } from '../network/sendHttpsRequest';
import { decodeUtf8 } from '../text/utf8';
import type { LogSink } from './LogSink';
import { DeletionResponseSchema, LOGS_PATH, UploadResponseSchema } from './uploadProtocol';

/** These statuses are about the batch. Every other one can change when the server is repaired. */
const REFUSED_BATCH_STATUSES = [400, 413];

type HttpsResponse = Awaited<ReturnType<typeof sendHttpsRequest>>;

export function createHttpsLogSink(serverUrl: string): LogSink {
  function sendRequest(
    method: HttpsRequest['method'],
    installationToken: string,
    body?: HttpsRequest['body'],
  ): Promise<HttpsResponse> {
    const headers = { Authorization: `Bearer ${installationToken}` };
    return sendHttpsRequest({ method, url: appendUrlPath(serverUrl, LOGS_PATH), headers, body });
  }

  return {
    async sendEntries(installationToken, entries) {
      const response = await sendRequest('POST', installationToken, { entries });
      if (REFUSED_BATCH_STATUSES.includes(response.status)) return 'refused';
      assertAcknowledgement(UploadResponseSchema, response);
      return 'stored';
    },
    async deleteEntries(installationToken) {
      assertAcknowledgement(DeletionResponseSchema, await sendRequest('DELETE', installationToken));
    },
  };
}

/** The status is not enough: a captive portal or a proxy's default page also answers with 200. */
function assertAcknowledgement(schema: v.GenericSchema, response: HttpsResponse): void {
  assertSuccessStatus(response.status);
  const bodySchema = v.pipe(v.string(), v.parseJson(), schema);
  if (v.is(bodySchema, decodeUtf8(response.bodyBytes))) return;
  throw new RequestError('invalid_response', 'The answer is not from the log server.');
}
