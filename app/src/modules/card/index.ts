import type { AppModule } from '../../shared/app-module';

export const cardModule: AppModule = { screens: {} };
