import { type Schemas, callApi } from './client';

export type InviteRender = Schemas['InviteRender'];

export function startInviteRender(
  body: Schemas['InviteRenderRequest'],
): Promise<InviteRender> {
  return callApi((client) => client.POST('/invite/render', { body }));
}

export function fetchInviteRender(renderId: string): Promise<InviteRender> {
  return callApi((client) =>
    client.GET('/invite/render/{render_id}', {
      params: { path: { render_id: renderId } },
    }),
  );
}
