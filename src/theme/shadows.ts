export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.15)' },
  dialog: { boxShadow: '0 8px 16px rgba(0, 0, 0, 0.2)' },
} as const;
