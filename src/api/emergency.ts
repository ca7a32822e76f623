import { type Schemas, callApi } from './client';

export type MedicalDetails = Schemas['MedicalDetails'];

export function fetchMedicalCard(): Promise<Schemas['StoredMedicalCard']> {
  return callApi((client) => client.GET('/me/medical-card'));
}

export function sendMedicalCard(
  body: Schemas['MedicalCard'],
): Promise<Schemas['StoredMedicalCard']> {
  const editAgeMs = Math.max(Date.now() - body.updatedAtMs, 0);
  return callApi((client) =>
    client.PUT('/me/medical-card', { body, params: { query: { editAgeMs } } }),
  );
}

export function fetchEmergencySettings(): Promise<
  Schemas['EmergencySettings']
> {
  return callApi((client) => client.GET('/emergency/settings'));
}
