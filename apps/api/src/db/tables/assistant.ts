export interface AssistantTables {
  assistantMessages: {
    id: string;
    userId: string;
    /** Counts up within one member's history, since a question and its answer share an instant. */
    ordinal: number;
    role: 'user' | 'assistant';
    text: string;
    /** JSON list. */
    venueIds: string;
    isUrgent: number;
    /** JSON of what an answer searched for. */
    search: string | null;
    createdAt: number;
  };
}
