import { create } from 'zustand';

export interface Question<Answer extends string = string> {
  title: string;
  message?: string;
  choices: { answer: Answer; label: string; destructive?: boolean }[];
  cancelLabel?: string;
}

interface QuestionState {
  open: { question: Question; reply: (answer: string | null) => void } | null;
}

export const useQuestionStore = create<QuestionState>(() => ({ open: null }));

/** Asks in a dialog. Resolves with the chosen answer, or null if the owner backs out. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  useQuestionStore.getState().open?.reply(null);
  return new Promise((resolve) => {
    const reply = (answer: string | null) => {
      resolve(answer as Answer | null);
      // A question that follows at once takes this dialog over. iOS refuses to present a new one
      // while the last is still going.
      setTimeout(() =>
        useQuestionStore.setState(({ open }) => ({ open: open?.reply === reply ? null : open })),
      );
    };
    useQuestionStore.setState({ open: { question, reply } });
  });
}
