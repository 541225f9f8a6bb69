import type { Report } from '@pet-friends/contracts/reports';

export interface ReportTables {
  reports: Omit<Report, 'createdAt'> & {
    /** The target, and for a venue also what is wrong with it. One verdict settles one matter. */
    matter: string;
    /** `null` once the account is deleted. */
    reporterId: string | null;
    /** Kept here, so that deleting the content does not escape a suspension. */
    authorId: string | null;
    /** JSON of a suggested place. */
    place: string | null;
    createdAt: number;
  };
}
