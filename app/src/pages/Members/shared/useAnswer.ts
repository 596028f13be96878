import type { ContactRequest, RequestAction } from '@foyer/core/members/contacts';

import { useFeedback } from '@/hooks/useFeedback';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';
import { contactStrings, problemStrings } from '@/i18n/members';
import { useAnswerRequestMutation } from '@/store/members/contacts';

import { problemOf } from './problems';

/** Answers a request, asking first when that is a decline, and says whether it was done. */
export function useAnswer(request: ContactRequest): {
  answer: (action: RequestAction) => Promise<boolean>;
  running?: RequestAction;
} {
  const [send, { isLoading, originalArgs }] = useAnswerRequestMutation();
  const { ask, notify } = useFeedback();
  const strings = useStrings(contactStrings);
  const problems = useStrings(problemStrings);
  const { cancel } = useStrings(commonStrings);
  // A list reuses a row's components for other requests.
  const running = isLoading && originalArgs?.id === request.id ? originalArgs.action : undefined;

  const confirmsDecline = async (): Promise<boolean> =>
    (await ask({
      title: strings.declineTitle(request.other.displayName),
      text: strings.declineText,
      choices: [
        { answer: 'decline', label: strings.actions.decline },
        { answer: 'cancel', label: cancel },
      ],
    })) === 'decline';

  async function answer(action: RequestAction): Promise<boolean> {
    if (running || (action === 'decline' && !(await confirmsDecline()))) return false;
    const problem = problemOf((await send({ id: request.id, action })).error);
    if (problem) notify({ text: problems[problem] });
    return !problem;
  }
  return { answer, running };
}
