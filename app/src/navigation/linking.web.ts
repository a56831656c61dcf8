import type { LinkingOptions, ParamListBase } from '@react-navigation/native';

/** The browser's back button works, while every screen shares one address that tells nothing of the rider's journeys. */
export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};
