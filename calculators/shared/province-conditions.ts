export const IN_QUEBEC = { province: 'QC' } as const;
export const OUTSIDE_QUEBEC = { province: { not: ['QC'] } } as const;
