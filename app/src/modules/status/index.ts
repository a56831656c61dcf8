import type { AppModule } from '../../shared/app-module';

export { useDiagram } from './repositories/status.repository';

export const statusModule: AppModule = { screens: {} };
