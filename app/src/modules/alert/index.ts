import type { AppModule } from '../../shared/app-module';

export const alertModule: AppModule = { screens: {} };
