import { create } from 'zustand';
import { holdTaps } from './tap-store';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type OpenQuestion = Question & { answer: (isConfirmed: boolean) => void };

export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Asks in a dialog. `Alert.alert` does nothing in the browser. */
export function askToConfirm(question: Question): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  holdTaps();
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      holdTaps();
      useQuestion.setState({ question: null });
      resolve(isConfirmed);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
}
