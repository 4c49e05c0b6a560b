/** A long computation that yields wherever it can be paused. */
export type Steps<Result = void> = Generator<void, Result, void>;

const SLICE_DURATION_MS = 20;

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Returns to the event loop after each time slice, so that touches and renders are handled. */
export async function runInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceStart = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStart >= SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
