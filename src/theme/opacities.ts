export const opacities = { pressed: 0.7, disabled: 0.5 } as const;
