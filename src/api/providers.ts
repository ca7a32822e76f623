import { type Schemas, callApi } from './client';
import type { paths } from './schema';

export type Provider = Schemas['Provider'];
export type Service = Schemas['Service'];
export type ServiceType = Service['type'];
export type ProviderKind = Provider['kinds'][number];
export type SignLanguage = Provider['signLanguages'][number];
export type SpokenLanguage = Provider['spokenLanguages'][number];
export type Gender = NonNullable<Provider['gender']>;
export type ProviderFilters = Omit<
  NonNullable<paths['/providers']['get']['parameters']['query']>,
  'cursor'
>;

export const SIGN_LANGUAGES: SignLanguage[] = [
  'emirati',
  'unified_arabic',
  'saudi',
  'egyptian',
  'levantine',
  'indo_pakistani',
  'american',
  'british',
  'international',
];
export const SPOKEN_LANGUAGES: SpokenLanguage[] = [
  'ar',
  'en',
  'ur',
  'hi',
  'ml',
  'tl',
  'fa',
  'fr',
];
export const GENDERS: Gender[] = ['female', 'male'];

export function fetchProviders(
  filters: ProviderFilters,
  cursor?: string,
): Promise<Schemas['ProviderPage']> {
  return callApi((client) =>
    client.GET('/providers', { params: { query: { ...filters, cursor } } }),
  );
}

export function fetchProvider(providerId: string): Promise<Provider> {
  return callApi((client) =>
    client.GET('/providers/{provider_id}', {
      params: { path: { provider_id: providerId } },
    }),
  );
}

export function fetchProviderAvailability(): Promise<
  Schemas['ProviderAvailability']
> {
  return callApi((client) => client.GET('/providers/availability'));
}

export function findService(
  provider: Pick<Provider, 'services'>,
  type: ServiceType,
): Service | undefined {
  return provider.services.find((service) => service.type === type);
}
