export type VenueTables = Record<never, never>;
