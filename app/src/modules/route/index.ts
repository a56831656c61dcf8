import type { AppModule } from '../../shared/app-module';

export const routeModule: AppModule = { screens: {} };
