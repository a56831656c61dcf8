import { useRoute } from '@react-navigation/native';

declare global {
  /** The screens that any module may open. A module adds those that only it opens. */
  interface ScreenParams {
    RouteSearch: { fromId?: string; toId?: string } | undefined;
    StatusList: undefined;
    LineStatus: { lineId: string };
    DisruptionMap: undefined;
    PositionList: undefined;
    PositionView: { lineId: string; tripId?: string; serviceDate?: string };
    TrainStops: { tripId: string; serviceDate: string; fromStationId?: string };
    StationSearch: undefined;
    StationDetail: { stationId: string };
    More: undefined;
    CardBalance: undefined;
    NotificationSettings: undefined;
    Feedback: undefined;
  }
}

export type ScreenName = keyof ScreenParams;

export const TAB_ROOTS = [
  'RouteSearch',
  'StatusList',
  'PositionList',
  'StationSearch',
  'More',
] as const;
export type TabRoot = (typeof TAB_ROOTS)[number];

export const isTabRoot = (name: string): name is TabRoot =>
  TAB_ROOTS.some(root => root === name);

export const tabOf = (root: TabRoot): string => `${root}Tab`;

/** The name only picks the type. */
export const useScreenParams = <Name extends ScreenName>(
  _name: Name,
): ScreenParams[Name] => useRoute().params as ScreenParams[Name];
