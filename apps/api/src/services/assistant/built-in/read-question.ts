import { isEmergencySearch } from '@pet-friends/core/emergency';
import { HABITS } from './care-guide';
import { clausesOf, isReport } from './clauses';
import { DOUBTFUL_SIGNS, HEALTH_SIGNS, OF_THE_MEMBER } from './health-signs';
import { isExplained } from './is-explained';
import { without } from './phrases';
import { readIntent, TOPIC_WORDS, type Intent } from './read-intent';
import { URGENT_SIGNS } from './urgent-signs';

/** `unsure` means that no clear sign of ill health was seen, but that one may have been missed. */
export type Concern = 'none' | 'unsure' | 'health' | 'urgent';

export function readQuestion(question: string): { intent: Intent; concern: Concern } {
  const words = clausesOf(question);
  const clauses = words.split('\n');
  // A report asks for nothing: "he got hit on the walk" wants no walk. A habit asks for its cure.
  const reports = clauses.filter((clause) => isReport(clause) && !HABITS.test(clause));
  const asked = clauses.filter((clause) => !reports.includes(clause)).join('\n');
  const intent = readIntent(asked, question);

  const signs = without(words, [OF_THE_MEMBER]);
  if (URGENT_SIGNS.test(signs) || isEmergencySearch(question)) return { intent, concern: 'urgent' };
  if (HEALTH_SIGNS.test(signs)) return { intent, concern: 'health' };

  // The legs of "stretch his legs" are accounted for.
  const isDoubtful = DOUBTFUL_SIGNS.test(without(signs, TOPIC_WORDS));
  const hasReport = reports.length > 0;
  if (isDoubtful && hasReport && intent.kind === 'unknown') return { intent, concern: 'health' };
  const isUnsure = isDoubtful || hasReport || !isExplained(intent, asked);
  return { intent, concern: isUnsure ? 'unsure' : 'none' };
}
