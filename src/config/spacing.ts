export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;

export const radius = { sm: 12, md: 16, lg: 20, xl: 28, round: 999 } as const;
