// The worker's entry when the backend runs from source, where a thread needs its own TypeScript loader.
import { register } from 'tsx/esm/api';

register();
const worker = await import('./plan.worker.ts');
export default worker.default;
