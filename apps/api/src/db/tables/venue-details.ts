export type VenueDetailTables = Record<never, never>;
