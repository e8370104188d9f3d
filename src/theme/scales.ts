export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

/** Minimum sizes of controls, in dp, for a gloved hand. */
export const sizes = { target: 56, primaryButton: 64, key: 72 } as const;

export const PRESSED_OPACITY = 0.7;
