import {getStateFromPath} from '@react-navigation/native';
import * as v from 'valibot';
import {idSchema} from '../../functions/shared/schemas';

/**
 * Returns `{name, params}` of the screen whose path matches, or null. Parameters
 * reach document paths, so each must be a valid id.
 */
export const findLinkRoute = (path, screens) => {
  const pathsByName = Object.fromEntries(
    screens
      .filter(screen => screen.path)
      .map(screen => [screen.name, screen.path]),
  );
  const [pathWithoutQuery] = path.split(/[?#]/);
  const segments = pathWithoutQuery.split('/').filter(Boolean);
  if (!segments.every(segment => v.is(idSchema, segment))) {
    return null;
  }
  const state = getStateFromPath(pathWithoutQuery, {screens: pathsByName});
  const route = state?.routes[0];
  return pathsByName[route?.name]
    ? {name: route.name, params: route.params}
    : null;
};
