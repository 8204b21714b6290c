export const radii = { tag: 6, control: 8, card: 12, sheet: 16, pill: 999 } as const;
