import { makeStyles } from '../../../../shared/theme';

const TRACK_WIDTH = 8;

export const useStyles = makeStyles(({ colours, space, radius }) => ({
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  track: { position: 'absolute', top: 0, bottom: 0, width: TRACK_WIDTH },
  closedTrack: {
    width: 0,
    borderLeftWidth: TRACK_WIDTH / 2,
    borderStyle: 'dashed',
    borderColor: colours.dangerSolid,
  },
  closedSign: { borderRadius: radius.pill, backgroundColor: colours.page },
  stationTarget: {
    alignSelf: 'center',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  station: {
    minWidth: 64,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 3,
    borderRadius: radius.xl,
    backgroundColor: colours.card,
  },
  echo: { borderWidth: 1.5, backgroundColor: colours.page },
  longName: { fontSize: 12, lineHeight: 14 },
  caption: { paddingHorizontal: space.lg },
}));
