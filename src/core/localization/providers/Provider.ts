import type { LocalizationService, ServiceConnection } from '../LocalizationService';

/** A field of the profile form, in the provider's own terms. */
export interface ProviderField {
  label: string;
  hint?: string;
}

interface MapIdField extends ProviderField {
  pattern: RegExp;
  /** Describes `pattern`, and is also the error message for a value that does not match it. */
  hint: string;
  inputMode: 'text' | 'numeric';
}

/** Annotations come from a URL of the user's, so an adapter does not fetch them. */
export type ProviderAdapter = Omit<LocalizationService, 'fetchAnnotations'>;

/** Everything that the app knows about one localization provider. */
export interface Provider {
  label: string;
  /** Empty if users host the service themselves. */
  defaultEndpoint: string;
  /** A credential that the provider does not use is omitted. */
  fields: {
    endpoint: ProviderField;
    appKey?: ProviderField;
    appSecret?: ProviderField;
    mapId: MapIdField;
  };
  createAdapter(connection: ServiceConnection): ProviderAdapter;
}
