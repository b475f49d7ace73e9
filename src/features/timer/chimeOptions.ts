export const CHIME_OPTIONS = [
  { value: 5, label: '5 min' },
  { value: 10, label: '10 min' },
] as const;
