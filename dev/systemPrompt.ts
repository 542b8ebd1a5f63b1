import { createEmitter } from './emitter';

/** System UI that waits for the user. A queued answer resolves it at once; otherwise it stays open. */
export function createSystemPrompt<Request, Answer>() {
  const changes = createEmitter();
  const queuedAnswers: Answer[] = [];
  let pending: { request: Request; resolve(answer: Answer): void } | null = null;

  function setPending(value: typeof pending) {
    pending = value;
    changes.emit();
  }

  return {
    openCount: 0,
    /** Replaces an open prompt, whose promise then never settles. */
    open(request: Request): Promise<Answer> {
      this.openCount += 1;
      const queuedAnswer = queuedAnswers.shift();
      if (queuedAnswer !== undefined) {
        setPending(null);
        return Promise.resolve(queuedAnswer);
      }
      return new Promise((resolve) => setPending({ request, resolve }));
    },
    /** Scripts the answers to the next prompts, one each. */
    queue: (...answers: Answer[]) => void queuedAnswers.push(...answers),
    answer(answer: Answer) {
      if (!pending) {
        throw new Error(`answer: no prompt is open to receive ${JSON.stringify(answer)}`);
      }
      pending.resolve(answer);
      setPending(null);
    },
    /** Closes the open prompt without ever settling its promise. */
    abandon: () => setPending(null),
    /** Null unless a prompt is open. */
    getRequest: () => pending?.request ?? null,
    subscribe: changes.subscribe,
  };
}
