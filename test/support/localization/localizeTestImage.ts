import { IDENTITY_POSE } from '../../../src/core/geometry/pose';
import type { LocalizationQuery } from '../../../src/core/localization/LocalizationService';
import {
  createLocalizationService,
  type ProviderId,
} from '../../../src/core/localization/providers/registry';
import { createProfileInput } from './providerResponders';

/** Includes a line break, a zero byte and bytes that are invalid in UTF-8. */
export const TEST_IMAGE_BYTES = Uint8Array.of(0xff, 0xd8, 0x0d, 0x0a, 0x00, 0x80, 0xff, 0xd9);

/** Gets a token and sends one query through a provider's adapter. */
export async function localizeTestImage(
  provider: ProviderId,
  serverUrl: string,
  queryOverrides: Partial<LocalizationQuery> = {},
) {
  const input = createProfileInput(provider, serverUrl);
  const service = createLocalizationService(input);
  const { signal } = new AbortController();
  const query = {
    mapId: input.maps[0].mapId,
    mapOrigin: null,
    imageBytes: TEST_IMAGE_BYTES,
    intrinsics: { width: 720, height: 960, fx: 750, fy: 751, cx: 365, cy: 475 },
    worldFromCamera: IDENTITY_POSE,
    ...queryOverrides,
  };
  return service.localize(await service.getToken(signal), query, signal);
}
