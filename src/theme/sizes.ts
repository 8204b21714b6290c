export const sizes = {
  touchTarget: 44,
  field: 48,
  header: 56,
  floatingButton: 56,
  /** Bottom padding that lets a list's last row scroll clear of a `FloatingButton`. */
  floatingButtonClearance: 96,
} as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32, xxl: 48 } as const;
