import { fetchAnnotations } from '../../annotations/fetchAnnotations';
import type { LocalizationService, ServiceConnection } from '../LocalizationService';
import { geopose } from './geopose';
import { immersal } from './immersal';
import { multiset } from './multiset';

/** The keys are stored in profiles and sessions. The form lists the providers in this order. */
export const PROVIDERS = { multiset, immersal, geopose };

export type ProviderId = keyof typeof PROVIDERS;

export const PROVIDER_IDS = Object.keys(PROVIDERS) as ProviderId[];

export function createLocalizationService(connection: ServiceConnection): LocalizationService {
  return { ...PROVIDERS[connection.provider].createAdapter(connection), fetchAnnotations };
}
