import { type Schemas, callApi } from './client';

export type ReportReason = Schemas['ReportInput']['reason'];

export async function reportUser(body: Schemas['ReportInput']): Promise<void> {
  await callApi((client) => client.POST('/reports', { body }));
}

export function fetchBlockedUsers(
  cursor?: string,
): Promise<Schemas['BlockedUserPage']> {
  return callApi((client) =>
    client.GET('/blocked-users', { params: { query: { cursor } } }),
  );
}

export async function blockUser(userId: string): Promise<void> {
  await callApi((client) =>
    client.PUT('/blocked-users/{user_id}', {
      params: { path: { user_id: userId } },
    }),
  );
}

export async function unblockUser(userId: string): Promise<void> {
  await callApi((client) =>
    client.DELETE('/blocked-users/{user_id}', {
      params: { path: { user_id: userId } },
    }),
  );
}
