/** Small helpers for work that takes time. */

/** Loads on first use and keeps the result. After a failure the next call tries again. */
export function once<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let pending: Promise<Value> | null = null;
  return () =>
    (pending ??= load().catch((error: unknown) => {
      pending = null;
      throw error;
    }));
}

/** Null if the work has not finished in time. */
export function withTimeout<Value>(work: Promise<Value>, milliseconds: number): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), milliseconds);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Reports progress, and throws if the job has been cancelled. */
export function checkIn({ signal, onProgress }: Job, share: number): void {
  if (signal?.aborted) throw new Error('Cancelled');
  onProgress?.(share);
}

const SLICE_MILLISECONDS = 24;

/** Maps a long list, pausing often enough for the screen to draw and to answer taps. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result | Promise<Result>,
  job: Job = {},
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const item of items) {
    if (performance.now() - sliceStart > SLICE_MILLISECONDS) {
      await new Promise((resume) => setTimeout(resume));
      checkIn(job, results.length / items.length);
      sliceStart = performance.now();
    }
    results.push(await convert(item));
  }
  return results;
}
