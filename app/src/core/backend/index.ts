export { BackendError } from './backend-error';
export { backendUrl, request } from './client';
export { isOnline, useOnline, watchConnectivity } from './connectivity';
export {
  fetchResource,
  imageResource,
  pinResources,
  refreshResource,
  type Resource,
} from './resource';
export { useResource, type Fetched } from './use-resource.hook';
