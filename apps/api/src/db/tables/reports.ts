import type { Notice } from '@pet-friends/contracts/notices';
import type { Report, Verdict } from '@pet-friends/contracts/reports';

export interface ReportTables {
  reports: Omit<Report, 'createdAt'> & {
    /** The target, and for a venue also what is wrong with it. One verdict settles one matter. */
    matter: string;
    /** `null` once the account is deleted, and in a report that votes raised. */
    reporterId: string | null;
    /** Kept here, so that deleting the content does not escape a suspension. */
    authorId: string | null;
    /** JSON of a suggested place. */
    place: string | null;
    /** JSON of the content as it was reported. */
    evidence: string | null;
    createdAt: number;
    /** The reports that one verdict closed share their `matter` and this. */
    decidedAt: number | null;
    verdict: Verdict['action'] | null;
    moderatorId: string | null;
    /** JSON of what undoes the verdict, until it is final. */
    undo: string | null;
  };
  notices: Omit<Notice, 'createdAt'> & { userId: string; targetId: string; createdAt: number };
  /** One row. Votes given before this instant are kept, but not counted. */
  voteState: { countedFrom: number };
  /** A queue of the venues whose stored counts are out of date. */
  venueRecounts: { venueId: string };
}
