import { type ComponentType, useEffect } from 'react';

import {
  CommonActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';

/**
 * Keeps a public screen closable. A 401 removes the signed-in screens beneath it,
 * so this inserts the navigator's first screen in their place.
 */
export function withRootRoute(Screen: ComponentType): ComponentType {
  return function ScreenWithRootRoute() {
    const navigation = useNavigation();
    const { key } = useRoute();
    const isRoot = useNavigationState((state) => state.routes[0]?.key === key);

    useEffect(() => {
      if (isRoot) {
        navigation.dispatch((state) =>
          CommonActions.reset({
            ...state,
            index: state.index + 1,
            routes: [{ name: state.routeNames[0] as string }, ...state.routes],
          }),
        );
      }
    }, [isRoot, navigation]);

    return <Screen />;
  };
}
