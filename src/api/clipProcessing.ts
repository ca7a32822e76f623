const POLL_INTERVAL_MS = 700;
const MAX_POLL_COUNT = 40;

/** Polls `clip` while the worker processes it. It may still be `processing` on return. */
export async function waitUntilProcessed<
  Clip extends { id: string; status: string },
>(clip: Clip, fetchClip: (clipId: string) => Promise<Clip>): Promise<Clip> {
  let latestClip = clip;
  for (
    let pollCount = 0;
    latestClip.status === 'processing' && pollCount < MAX_POLL_COUNT;
    pollCount += 1
  ) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    latestClip = await fetchClip(clip.id);
  }
  return latestClip;
}
