import { type Schemas, callApi } from './client';
import { recordServerTime } from './serverClock';

export type Campaign = Schemas['Campaign'];
export type Contribution = Schemas['Contribution'];
export type ClipRefusal = NonNullable<Contribution['refusal']>;

export async function fetchCurrentCampaign(): Promise<
  Schemas['CurrentCampaign']
> {
  const response = await callApi((client) => client.GET('/campaigns/current'));
  recordServerTime(response.serverTime);
  return response;
}

function getPathParams(contributionId: string) {
  return { params: { path: { contribution_id: contributionId } } };
}

export function fetchContributions(
  cursor?: string,
): Promise<Schemas['ContributionPage']> {
  return callApi((client) =>
    client.GET('/contributions', { params: { query: { cursor } } }),
  );
}

export function submitContribution(
  body: Schemas['ContributionInput'],
): Promise<Contribution> {
  return callApi((client) => client.POST('/contributions', { body }));
}

export function fetchContribution(id: string): Promise<Contribution> {
  return callApi((client) =>
    client.GET('/contributions/{contribution_id}', getPathParams(id)),
  );
}

export function setDictionaryConsent(
  id: string,
  dictionaryConsent: boolean,
): Promise<Contribution> {
  return callApi((client) =>
    client.PATCH('/contributions/{contribution_id}', {
      ...getPathParams(id),
      body: { dictionaryConsent },
    }),
  );
}

export async function deleteContribution(id: string): Promise<void> {
  await callApi((client) =>
    client.DELETE('/contributions/{contribution_id}', getPathParams(id)),
  );
}
