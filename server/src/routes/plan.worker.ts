import { createTaskRunner } from './plan-task';

export default createTaskRunner();
