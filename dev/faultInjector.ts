import { createEmitter } from './emitter';

/** One database statement, commit or file operation. */
export interface Step {
  target: 'database' | 'file';
  isWrite: boolean;
  description: string;
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;

/** What a killed process observes: its calls neither resolve nor reject. */
export function waitForever(): Promise<never> {
  return new Promise(() => {});
}

export function createFaultInjector() {
  const kills = createEmitter();
  const steps: Step[] = [];
  let fault: { effect: 'fail' | 'kill'; matches(step: Step): boolean } | null = null;
  let processId = 0;

  function kill() {
    processId += 1;
    kills.emit();
  }

  function injectAtStep(effect: 'fail' | 'kill', stepNumber: number) {
    const stepCount = steps.length + stepNumber;
    fault = { effect, matches: () => steps.length === stepCount };
  }

  function failNext(matches: (step: Step) => boolean) {
    fault = { effect: 'fail', matches };
  }

  return {
    /** Every step since the last `reset`. */
    steps,
    /** Clears `steps` and any fault that has not fired. */
    reset() {
      steps.length = 0;
      fault = null;
    },
    /** A fault fires once. `stepNumber` counts from this call: 1 is the next step. */
    failAtStep: (stepNumber: number) => injectAtStep('fail', stepNumber),
    killAtStep: (stepNumber: number) => injectAtStep('kill', stepNumber),
    failNext,
    failNextWrite: () => failNext((step) => step.isWrite),
    hasPendingFault: () => fault !== null,
    kill,
    subscribeToKill: kills.subscribe,
    /** Returns a function that reports whether the current process is still running. */
    trackProcess() {
      const trackedProcessId = processId;
      return () => processId === trackedProcessId;
    },
    /** Runs `perform`, or on a fault only `performPartially`. */
    async runStep<Result>(step: Step, perform: () => Result, performPartially?: () => void) {
      steps.push(step);
      if (!fault?.matches(step)) {
        return perform();
      }
      const { effect } = fault;
      fault = null;
      performPartially?.();
      if (effect === 'fail') {
        throw new Error(`Injected failure at step ${steps.length}: ${step.description}`);
      }
      kill();
      return waitForever();
    },
  };
}
