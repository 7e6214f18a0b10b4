export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const radius = { thumbnail: 10, button: 14, card: 16, round: 999 } as const;

export const size = { touch: 44, button: 52, column: 560 } as const;
