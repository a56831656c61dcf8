import type { AppModule } from '../../shared/app-module';

export const moreModule: AppModule = { screens: {} };
