export type MapsAdapter = object;
