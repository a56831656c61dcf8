import type { AppModule } from '../../shared/app-module';

export const positionModule: AppModule = { screens: {} };
