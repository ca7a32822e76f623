import { type Schemas, callApi } from './client';

export type Campaign = Schemas['Campaign'];
export type Contribution = Schemas['Contribution'];
export type ClipRefusal = NonNullable<Contribution['refusal']>;

export interface CurrentCampaign {
  campaign: Campaign | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export async function fetchCurrentCampaign(): Promise<CurrentCampaign> {
  const { campaign, serverTime } = await callApi((client) =>
    client.GET('/campaigns/current'),
  );
  return { campaign, clockOffsetMs: Date.parse(serverTime) - Date.now() };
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
