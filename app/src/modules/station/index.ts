import type { AppModule } from '../../shared/app-module';

export const stationModule: AppModule = { screens: {} };
