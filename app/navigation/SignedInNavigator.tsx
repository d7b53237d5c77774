import type { Role } from '@kp/contract/api/values';
import { useMemo } from 'react';
import { ExtensionsContext } from '../screens/common/extensions';
import { useMe } from '../stores/session';
import { loadersOf, screensFor, type Area } from './area';
import { AREAS } from './areas';
import Background from './Background';
import { stateOf } from './links';
import Navigator from './Navigator';

const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;

export function planFor(role: Role) {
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
  const loaders = useMemo(() => loadersOf(screens), [screens]);

  return (
    <ExtensionsContext value={extensions}>
      <Navigator audience={role} screens={screens} resolve={stateOf}>
        <Background parts={background} screens={loaders} />
      </Navigator>
    </ExtensionsContext>
  );
}
