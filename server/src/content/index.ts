export { contentKinds } from './content-kind';
export { contentEndpoints } from './content.endpoints';
