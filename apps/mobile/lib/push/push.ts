export interface PushNotice {
  kind: 'message' | 'friendship';
  /** The chat that a tap opens. */
  friendshipId: string;
  title: string;
  body: string;
  photoKey: string | undefined;
}

/** What a push vendor would stand behind. */
export interface Push {
  /** Starts delivery to this device. Calling it again changes nothing. */
  register(): Promise<void>;
  /** The returned function stops the listening. */
  onMessage(listener: (notice: PushNotice) => void): () => void;
}
