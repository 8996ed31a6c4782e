/** Common school colors, for a coach who does not know the hex values. */
export const SCHOOL_COLORS = [
  { name: 'navy', hex: '#0C2340' },
  { name: 'royal', hex: '#0B3D91' },
  { name: 'sky', hex: '#7BAFD4' },
  { name: 'teal', hex: '#00778B' },
  { name: 'forest', hex: '#154734' },
  { name: 'kelly', hex: '#00843D' },
  { name: 'purple', hex: '#4E2A84' },
  { name: 'maroon', hex: '#7A0019' },
  { name: 'scarlet', hex: '#C8102E' },
  { name: 'orange', hex: '#F56600' },
  { name: 'gold', hex: '#FFC72C' },
  { name: 'oldGold', hex: '#C5B783' },
  { name: 'brown', hex: '#4E3629' },
  { name: 'black', hex: '#111111' },
  { name: 'silver', hex: '#A5ACAF' },
  { name: 'white', hex: '#FFFFFF' },
] as const;
