import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { FeedbackContext, type Feedback, type Notice, type Question } from '@/hooks/useFeedback';

import { NoticeBar } from './NoticeBar';
import { QuestionDialog } from './QuestionDialog';

/** Holds the app's one snackbar and one dialog, and the layer that sheets are drawn in. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const [notice, setNotice] = useState<Notice & { serial: number }>();
  const [question, setQuestion] = useState<Question<string>>();
  const settle = useRef<(answer?: string) => void>(undefined);

  const feedback = useMemo<Feedback>(
    () => ({
      notify: next => setNotice(last => ({ ...next, serial: (last?.serial ?? 0) + 1 })),
      ask: next =>
        new Promise(resolve => {
          settle.current?.();
          settle.current = answer =>
            resolve(next.choices.find(choice => choice.answer === answer)?.answer);
          setQuestion(next);
        }),
    }),
    [],
  );
  const answer = (given?: string): void => {
    setQuestion(undefined);
    settle.current?.(given);
  };

  return (
    <FeedbackContext value={feedback}>
      {/* From back to front: pages, sheets, the snackbar, the dialog. */}
      <Portal.Host>
        <Portal.Host>{children}</Portal.Host>
        {notice && (
          <NoticeBar key={notice.serial} notice={notice} onDismiss={() => setNotice(undefined)} />
        )}
        {question && <QuestionDialog question={question} onAnswer={answer} />}
      </Portal.Host>
    </FeedbackContext>
  );
}
