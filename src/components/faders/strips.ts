/** A strip's id is also the name of its colour. */
export const STRIP_IDS = ['mid', 'side'] as const;
export type StripId = (typeof STRIP_IDS)[number];

export const STRIPS = {
  mid: {
    name: 'Mid',
    gainId: 'midGainDb',
    muteId: 'midMute',
    invertId: 'midInvert',
    meterId: 'midLevel',
  },
  side: {
    name: 'Side',
    gainId: 'sideGainDb',
    muteId: 'sideMute',
    invertId: 'sideInvert',
    meterId: 'sideLevel',
  },
} as const;
