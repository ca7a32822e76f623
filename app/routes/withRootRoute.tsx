import { type ComponentType, useEffect, useState } from 'react';

import {
  CommonActions,
  useNavigation,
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
    const [isRoot, setIsRoot] = useState(false);

    // useNavigationState misses the update that follows a change of the navigator's screens.
    useEffect(
      () =>
        navigation.addListener('state', ({ data }) =>
          setIsRoot(data.state.routes[0]?.key === key),
        ),
      [key, navigation],
    );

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
