import type { AppModule } from '../../shared/app-module';

export const statusModule: AppModule = { screens: {} };
