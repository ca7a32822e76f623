/** The server's clock minus the phone's. */
let clockOffsetMs = 0;

/** Takes the `serverTime` of a response that has just arrived. */
export function recordServerTime(serverTime: string): void {
  clockOffsetMs = Date.parse(serverTime) - Date.now();
}

export function convertToServerTime(phoneTimeMs: number): number {
  return phoneTimeMs + clockOffsetMs;
}
