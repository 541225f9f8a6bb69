import { ExplainedError } from '@/system-error';

/** The database is down, overloaded or locked. The same call may well succeed later. */
export class DatabaseUnavailable extends ExplainedError {}
