import { createContext, useContext } from 'react';

export interface Notice {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Question<Answer extends string> {
  title: string;
  text?: string;
  /** The first is the main one. */
  choices: { answer: Answer; label: string }[];
}

export interface Feedback {
  /** Shows a snackbar in place of the last one. */
  notify(notice: Notice): void;
  /** Shows a dialog. The answer is undefined when it is dismissed. */
  ask<Answer extends string>(question: Question<Answer>): Promise<Answer | undefined>;
}

export const FeedbackContext = createContext<Feedback | undefined>(undefined);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider around it');
  return feedback;
}
