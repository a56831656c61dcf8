import { render } from '@testing-library/react-native';
import { createFormat } from '../../../../shared/format';
import { markerOf } from '../../rules/markers';
import { layOutSchematic } from '../../rules/schematic-layout';
import { strandsOf } from '../../rules/strands';
import { Schematic } from './schematic.component';

const mockDrawn = [];
jest.mock('../../../../shared/ui', () => {
  const ui = jest.requireActual('../../../../shared/ui');
  return {
    ...ui,
    Touchable(props) {
      mockDrawn.push(props.testID ?? 'station');
      return <ui.Touchable {...props} />;
    },
  };
});

const diagram = {
  lineId: 'line',
  loop: false,
  rows: [...'ABCD'].map(name => ({ stationId: name, name, branch: 0 })),
  tracks: [
    [0, 1],
    [1, 2],
    [2, 3],
  ],
};
const onSelect = () => undefined;

function schematicAt(observedAt, trains) {
  const markers = trains.map(([tripId, fromRow, delayMin]) =>
    markerOf(
      {
        tripId,
        fromRow,
        delayMin,
        observedAt,
        serviceDate: '2027-01-13',
        direction: 'up',
        serviceType: 'Local',
        destination: { name: 'D' },
        fromStationId: diagram.rows[fromRow].stationId,
      },
      name => ({ name }),
      createFormat('en', 'Asia/Tokyo'),
      Date.parse(observedAt),
    ),
  );
  return (
    <Schematic
      diagram={diagram}
      layout={layOutSchematic(strandsOf(diagram), markers, 430, 1)}
      colour="#f15a22"
      closedTracks={new Set()}
      markers={markers}
      onSelect={onSelect}
    />
  );
}

it('redraws only the markers that a refresh changed', () => {
  const { rerender } = render(
    schematicAt('2027-01-13T08:00:00+09:00', [
      ['still', 0, 0],
      ['later', 1, 0],
      ['moved', 2, 0],
    ]),
  );
  expect(mockDrawn.splice(0)).toHaveLength(7);
  rerender(
    schematicAt('2027-01-13T08:00:30+09:00', [
      ['still', 0, 0],
      ['later', 1, 2],
      ['moved', 3, 0],
    ]),
  );
  expect(mockDrawn).toEqual(['train later', 'train moved']);
});
