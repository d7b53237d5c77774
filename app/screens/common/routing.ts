import { useNavigation, useNavigationState } from '@react-navigation/native';

/** Every screen with its params. Each area adds its own in `navigation/areas/`. */
export type Routes = ReactNavigation.RootParamList;
export type RouteName = keyof Routes;

/** A screen's props: `function AlbumScreen({ route }: ScreenProps<'Album'>)`. */
export type ScreenProps<Name extends RouteName> = { route: { name: Name; params: Routes[Name] } };

/** The screens that can be opened with these params. */
export type RouteTaking<Params> = {
  [Name in RouteName]: Params extends Routes[Name] ? Name : never;
}[RouteName];

/** For `PageHeader`'s `onBack`. Undefined on a tab, which has nothing behind it. */
export function useBack() {
  const navigation = useNavigation();
  const isTab = useNavigationState((state) => state.type === 'tab');
  return isTab ? undefined : () => navigation.goBack();
}

/** `navigate` for a name that comes from a list, which the typed overloads cannot follow. */
export function useOpenRoute() {
  const navigation = useNavigation();
  return (name: RouteName, params?: object) =>
    navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } });
}
