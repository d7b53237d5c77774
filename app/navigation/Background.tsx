import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { startLiveData } from '../queries/lifecycle';
import { DeferredPart, preload, preloadWhenIdle, type Loader } from '../screens/common/deferred';
import type { Part } from '../screens/common/extensions';

const QUIET_MS = 100;
const LONGEST_WAIT_MS = 2000;

type Props = { parts: Part[]; screens: Loader<unknown>[] };

/** The socket opens after the parts' own effects, so no frame comes before its handler. */
function Running({ parts, screens, openedAt }: Props & { openedAt: number }) {
  useEffect(() => startLiveData(undefined, openedAt), [openedAt]);
  useEffect(() => preloadWhenIdle(screens), [screens]);
  return parts.map(({ load }, index) => <DeferredPart key={index} load={load} />);
}

function Waiting({ parts, onLoaded }: { parts: Part[]; onLoaded: (loaded: true) => void }) {
  const fetching = useIsFetching() > 0;
  useEffect(() => {
    const load = async () => {
      await Promise.allSettled(parts.map((part) => preload(part.load)));
      onLoaded(true);
    };
    const timer = setTimeout(load, fetching ? LONGEST_WAIT_MS : QUIET_MS);
    return () => clearTimeout(timer);
  }, [fetching, parts, onLoaded]);
  return null;
}

/** All that runs beside the screens. It leaves the network to the first screen until that has its data. */
export default function Background(props: Props) {
  const [openedAt] = useState(Date.now);
  const [loaded, setLoaded] = useState(false);
  return loaded ? (
    <Running {...props} openedAt={openedAt} />
  ) : (
    <Waiting parts={props.parts} onLoaded={setLoaded} />
  );
}
