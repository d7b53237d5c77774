import type { Rolldown } from 'vite';

type Graph = { getModuleInfo(id: string): { importedIds: readonly string[] } | null };

function reachedFrom(start: string, graph: Graph) {
  const reached = new Set([start]);
  for (const id of reached)
    graph.getModuleInfo(id)?.importedIds.forEach((next) => reached.add(next));
  return reached;
}

/**
 * The two paths that must be quick are one file each: what the first screen needs, and what a
 * parent needs from there to Today. Everything else is split where it is imported on demand.
 */
export function chunkGroups(signedInModule: string): Rolldown.CodeSplittingGroup[] {
  let signedIn: Set<string> | undefined;
  return [
    { name: 'start', tags: ['$initial'], priority: 2 },
    {
      priority: 1,
      name(id, graph) {
        signedIn ??= reachedFrom(signedInModule, graph);
        return signedIn.has(id) ? 'signed-in' : null;
      },
    },
  ];
}
