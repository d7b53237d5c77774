import type { Role } from '@kp/contract/api/values';
import { useEffect, useMemo } from 'react';
import { startLiveData } from '../queries/lifecycle';
import { DeferredPart, preloadWhenIdle } from '../screens/common/deferred';
import { ExtensionsContext } from '../screens/common/extensions';
import { useMe } from '../stores/session';
import { loadersOf, screensFor, type Area } from './area';
import { AREAS } from './areas';
import { stateOf } from './links';
import Navigator from './Navigator';

const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;

function planFor(role: Role) {
  const mine = <Item extends { roles: Role[] }>(pick: (area: Area) => Item[] | undefined) =>
    AREAS.flatMap((area) => pick(area) ?? []).filter((item) => item.roles.includes(role));
  return {
    screens: screensFor(AREAS, role),
    background: mine((area) => area.background),
    extensions: {
      tiles: mine((area) => area.tiles).sort(byOrder),
      rosterActions: AREAS.flatMap((area) => area.rosterActions ?? []).sort(byOrder),
      settings: mine((area) => area.settings),
    },
  };
}

export default function SignedInNavigator() {
  const { role } = useMe();
  const { screens, background, extensions } = useMemo(() => planFor(role), [role]);

  useEffect(() => startLiveData(), []);
  useEffect(() => preloadWhenIdle(loadersOf(screens)), [screens]);

  return (
    <ExtensionsContext value={extensions}>
      <Navigator audience={role} screens={screens} resolve={stateOf}>
        {background.map(({ load }, index) => (
          <DeferredPart key={index} load={load} />
        ))}
      </Navigator>
    </ExtensionsContext>
  );
}
