import * as v from 'valibot';

import { appendUrlPath, HttpsUrlSchema } from '../network/httpsUrl';
import { assertSuccessStatus, RequestError } from '../network/RequestError';
import {
  sendHttpsRequest,
  type HttpsRequest,
  type HttpsResponse,
} from '../network/sendHttpsRequest';
import { decodeUtf8 } from '../text/utf8';
import type { LogSink } from './LogSink';
import {
  DeletionResponseSchema,
  ErrorResponseSchema,
  LOGS_PATH,
  UploadResponseSchema,
} from './uploadProtocol';

/** Throws for an unusable `serverUrl`, because a failed upload is not shown to anyone. */
export function createHttpsLogSink(serverUrl: string): LogSink {
  if (!v.is(HttpsUrlSchema, serverUrl)) {
    throw new Error('EXPO_PUBLIC_LOG_SERVER_URL must be an https:// URL without credentials');
  }
  const url = appendUrlPath(serverUrl, LOGS_PATH);

  function sendRequest(
    method: HttpsRequest['method'],
    installationToken: string,
    body?: HttpsRequest['body'],
  ): Promise<HttpsResponse> {
    const headers = { Authorization: `Bearer ${installationToken}` };
    return sendHttpsRequest({ method, url, headers, body });
  }

  return {
    async sendEntries(installationToken, entries) {
      const response = await sendRequest('POST', installationToken, { entries });
      if (isRefusal(response)) return 'refused';
      assertAcknowledgement(UploadResponseSchema, response);
      return 'stored';
    },
    async deleteEntries(installationToken) {
      assertAcknowledgement(DeletionResponseSchema, await sendRequest('DELETE', installationToken));
    },
  };
}

/** A misconfigured proxy responds to every request with 400, which must not empty the queue. */
function isRefusal(response: HttpsResponse): boolean {
  const { status } = response;
  return status === 413 || (status === 400 && hasJsonBody(ErrorResponseSchema, response));
}

/** The status is not enough: a captive portal or a proxy's default page also has status 200. */
function assertAcknowledgement(schema: v.GenericSchema, response: HttpsResponse): void {
  assertSuccessStatus(response.status);
  if (hasJsonBody(schema, response)) return;
  throw new RequestError('invalid_response', 'The response is not from the log server.');
}

function hasJsonBody(schema: v.GenericSchema, { bodyBytes }: HttpsResponse): boolean {
  return v.is(v.pipe(v.string(), v.parseJson(), schema), decodeUtf8(bodyBytes));
}
