import { useCallback, useEffect, useState, type ComponentType } from 'react';

/** `() => import('./Something')`. In a browser its code is fetched when first needed. */
export type Loader<Value> = () => Promise<{ default: Value }>;

const loaded = new WeakMap<Loader<unknown>, unknown>();

export async function preload<Value>(load: Loader<Value>) {
  if (!loaded.has(load)) loaded.set(load, (await load()).default);
}

/** Long enough for the first screen to have its data. */
const SETTLE_MS = 700;

/** Fetches code ahead of need, so that it opens at once and offline too. Returns its own cancel. */
export function preloadWhenIdle(loaders: Loader<unknown>[]) {
  const timer = setTimeout(async () => {
    await Promise.allSettled(loaders.map(preload));
    performance.mark('code-preloaded');
  }, SETTLE_MS);
  return () => clearTimeout(timer);
}

/** What a loader gives: at once when preloaded, which `React.lazy` cannot do, nor try again. */
export function useLoaded<Value>(load: Loader<Value> | undefined) {
  const [outcome, setOutcome] = useState<'waiting' | 'loaded' | 'failed'>('waiting');
  const value = load && (loaded.get(load) as Value | undefined);
  const retry = useCallback(() => setOutcome('waiting'), []);
  useEffect(() => {
    if (!load || value || outcome !== 'waiting') return;
    preload(load).then(
      () => setOutcome('loaded'),
      (error: Error) => {
        console.warn(error);
        setOutcome('failed');
      },
    );
  }, [load, value, outcome]);
  return { value, failed: outcome === 'failed', retry };
}

/** Renders nothing until the part is there. A failed load is tried again until it is. */
export function DeferredPart({ load }: { load: Loader<ComponentType> }) {
  const { value: Part, failed, retry } = useLoaded(load);
  useEffect(() => {
    const timer = failed ? setTimeout(retry, 3000) : undefined;
    return () => clearTimeout(timer);
  }, [failed, retry]);
  return Part ? <Part /> : null;
}
