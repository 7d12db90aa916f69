export const PALETTE = {
  wall: '#E0E9F7',
  halo: '#EDF3FC',
  floor: '#CFDCF1',
  shadow: '#1E4294',
  shirt: '#2B59C3',
  sole: '#FFFFFF',
  lips: '#B4533C',
  hair: '#2A2238',
  accent: '#F97316',
  accentDark: '#C9560A',
  accentLight: '#FDBA74',
  steel: '#7C8CA5',
  steelLight: '#A9B9D2',
  mat: '#9DB9EE',
  matEdge: '#7C9FE3',
};

export type Tone = Record<'skin' | 'sleeve' | 'leggings' | 'shoe', string>;

export const NEAR: Tone = { skin: '#F3BE98', sleeve: '#4673DA', leggings: '#43526B', shoe: '#4673DA' };
export const FACING: Tone = { ...NEAR, sleeve: PALETTE.shirt };
export const FAR: Tone = { skin: '#D99C72', sleeve: '#1E4294', leggings: '#222D42', shoe: '#1E4294' };
