export type VideoProblem = 'damaged' | 'unknown_codec' | 'too_long' | 'disk_full';

/** What the copier tells the server. */
export type CopyOutcome = { aspectRatio: number } | { problem: VideoProblem };

export class RefusedVideo extends Error {
  constructor(readonly problem: VideoProblem) {
    super(problem);
  }
}
