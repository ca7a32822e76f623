/** The figure is a picture, so its colours are the same in both colour schemes. */
export const figureColors = {
  background: '#3A414E',
  halo: '#444C5B',
  shirt: '#2F808F',
  sleeve: '#2A7381',
  forearm: '#256875',
  shirtLine: '#1E5964',
  skin: '#DDA67A',
  neck: '#C68F66',
  hand: '#E9B78E',
  palm: '#F7D3B3',
  nail: '#FCEBE0',
  skinLine: '#7A4A2B',
  hair: '#2B2220',
  lips: '#A85B4B',
};

/** The attributes of an SVG path with round caps and joins. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

export function createStroke(
  d: string,
  stroke: string,
  strokeWidth: number,
): Shape {
  return { d, fill: 'none', stroke, strokeWidth };
}
