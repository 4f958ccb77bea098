import * as v from 'valibot';

import type { ServiceConnection } from '../localization/LocalizationService';
import type { ProviderField } from '../localization/providers/Provider';
import { PROVIDER_IDS, PROVIDERS } from '../localization/providers/registry';
import { HttpsUrlSchema } from '../network/httpsUrl';

const MAX_NAME_LENGTH = 64;
const MAX_MAP_ID_LENGTH = 128;
/** Some iOS releases refuse keychain values above 2,048 bytes. */
const MAX_CREDENTIAL_LENGTH = 2000;
const PROVIDER_MESSAGE = `The provider must be one of ${PROVIDER_IDS.join(', ')}.`;

/** Text copied from a web page or a chat can contain zero-width and direction marks. */
const PastedTextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '').trim()),
);

const NameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.normalize('NFC'),
  v.maxLength(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
);

const AnnotationsUrlSchema = v.pipe(
  v.nullish(PastedTextSchema, ''),
  v.transform((url) => url || null),
  v.nullable(HttpsUrlSchema),
);

function createCredentialSchema(field: ProviderField | undefined): v.GenericSchema<string> {
  if (!field) {
    return v.pipe(
      v.string(),
      v.transform(() => ''),
    );
  }
  return v.pipe(
    PastedTextSchema,
    v.nonEmpty(`${field.label} is required.`),
    v.maxLength(MAX_CREDENTIAL_LENGTH, `${field.label} is too long.`),
  );
}

const providerSchemas = PROVIDER_IDS.map((providerId) => {
  const { appKey, appSecret, mapId } = PROVIDERS[providerId].fields;
  const MapSchema = v.object({
    id: v.optional(v.string()),
    mapId: v.pipe(
      PastedTextSchema,
      v.nonEmpty(`${mapId.label} is required.`),
      v.maxLength(MAX_MAP_ID_LENGTH, `${mapId.label} is too long.`),
      v.regex(mapId.pattern, mapId.hint),
    ),
    displayName: NameSchema,
    annotationsUrl: AnnotationsUrlSchema,
  });
  return v.object({
    id: v.optional(v.string()),
    name: v.pipe(NameSchema, v.nonEmpty('Profile name is required.')),
    provider: v.literal(providerId),
    endpoint: v.pipe(PastedTextSchema, HttpsUrlSchema),
    appKey: createCredentialSchema(appKey),
    appSecret: createCredentialSchema(appSecret),
    maps: v.pipe(v.array(MapSchema), v.minLength(1, 'Add at least one map.')),
  });
});

/** The rules of the profile form. A profile or a map without an `id` is new. */
export const ProfileSchema = v.variant('provider', providerSchemas, PROVIDER_MESSAGE);

export type ProfileInput = v.InferInput<typeof ProfileSchema>;
export type ValidProfileInput = v.InferOutput<typeof ProfileSchema>;

export const CONNECTION_FIELD_NAMES = ['provider', 'endpoint', 'appKey', 'appSecret'] as const;

const ConnectionSchema = v.variant(
  'provider',
  providerSchemas.map((schema) => v.pick(schema, CONNECTION_FIELD_NAMES)),
);

/** The connection that saving `input` would store, or null if one of its fields is invalid. */
export function parseConnection(input: Partial<ServiceConnection>): ServiceConnection | null {
  const { success, output } = v.safeParse(ConnectionSchema, input);
  return success ? output : null;
}
