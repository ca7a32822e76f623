import { useRoute } from '@react-navigation/native';

type ParamList = ReactNavigation.RootParamList;

/** Returns the parameters of the current screen, which is registered as `Name`. */
export function useRouteParams<
  Name extends keyof ParamList,
>(): ParamList[Name] {
  return useRoute().params as ParamList[Name];
}
