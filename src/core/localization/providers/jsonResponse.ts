import * as v from 'valibot';

import { assertSuccessStatus } from '../../network/RequestError';
import { sendHttpsRequest, type HttpsRequest } from '../../network/sendHttpsRequest';
import { decodeUtf8 } from '../../text/utf8';
import { LocalizationError } from '../LocalizationService';
import { createInvalidResponseError } from './providerErrors';

const NETWORK_AUTHENTICATION_REQUIRED = 511;

const JsonSchema = v.pipe(v.string(), v.parseJson());

export interface JsonResponse {
  status: number;
  /** Undefined if it is not JSON, as from a gateway or a captive portal. */
  body: unknown;
}

/** Resolves under any status, because providers report results with error statuses too. */
export async function requestJson(request: HttpsRequest): Promise<JsonResponse> {
  const { status, bodyBytes } = await sendHttpsRequest(request);
  const { success, output } = v.safeParse(JsonSchema, decodeUtf8(bodyBytes));
  return { status, body: success ? output : undefined };
}

/** Throws unless the status is 2xx and the body matches `schema`. */
export function parseResponse<Body>(
  schema: v.GenericSchema<unknown, Body>,
  { status, body }: JsonResponse,
): Body {
  if (body === undefined && !isOutageStatus(status)) {
    throw new LocalizationError(
      'not_json',
      `The answer is not from a localization service. Check the endpoint, or sign in to the Wi-Fi network. (HTTP ${status})`,
    );
  }
  assertSuccessStatus(status);
  const { success, output, issues } = v.safeParse(schema, body, { abortEarly: true });
  if (success) return output;
  // The path consists of the schema's keys. The issue's message would quote the response.
  throw createInvalidResponseError(v.getDotPath(issues[0]) ?? 'content');
}

/** A provider's own gateway sends these statuses with HTML or plain text. */
function isOutageStatus(status: number): boolean {
  return status === 429 || (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED);
}
