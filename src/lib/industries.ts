export const INDUSTRIES = [
  'construction',
  'logistics',
  'manufacturing',
  'delivery',
  'cleaning',
] as const;
