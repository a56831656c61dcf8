import type { Diagram } from '@ttr/contract';
import { View } from 'react-native';
import { useFormat } from '../../../../shared/format';
import type { RunId } from '../../repositories/position.repository';
import type { Marker } from '../../rules/markers';
import type { SchematicLayout, Slot } from '../../rules/schematic-layout';
import { useT } from '../../strings';
import { TrainMarker } from '../train-marker/train-marker.component';
import { Caption, StationPill, Track } from './slots.component';

interface Props {
  diagram: Diagram;
  layout: SchematicLayout;
  colour: string;
  closedTracks: ReadonlySet<string>;
  markers: readonly Marker[];
  selectedKey?: string;
  onSelect: (run: RunId) => void;
}

const middleOf = (slot?: Slot) => (slot ? slot.top + slot.height / 2 : 0);

export function Schematic(props: Props) {
  const { diagram, layout, colour, closedTracks } = props;
  const t = useT();
  const format = useFormat();
  const nameAt = (row = -1) => format.name(diagram.rows[row] ?? { name: '' });
  const ends = (from?: number, to?: number) => ({
    from: nameAt(from),
    to: nameAt(to),
  });

  const tracks = layout.slots.map((slot, i, slots) => {
    if (slot.kind !== 'track') return null;
    const top = middleOf(slots[i - 1]);
    const closure = closedTracks.has(slot.key)
      ? t('closedTrack', ends(...slot.rows))
      : undefined;
    return (
      <Track
        key={slot.key}
        top={top}
        height={middleOf(slots[i + 1]) - top}
        colour={colour}
        closure={closure}
      />
    );
  });

  const names = layout.slots.map(({ key, top, height, ...slot }) => {
    if (slot.kind === 'track') return null;
    if (slot.kind === 'caption') {
      const { kind, stops } = slot.strand;
      const text =
        kind === 'loop'
          ? t('loopsOn')
          : t('branch', ends(stops[0]?.row, stops.at(-1)?.row));
      return <Caption key={key} top={top} height={height} text={text} />;
    }
    return (
      <StationPill
        key={key}
        top={top}
        height={height}
        stationId={diagram.rows[slot.row]?.stationId ?? ''}
        name={nameAt(slot.row)}
        echo={slot.echo}
        colour={colour}
        width={layout.nameWidth}
      />
    );
  });

  // In the order of the drawing, which is the order that a screen reader follows.
  const faces = new Map(props.markers.map(({ key, face }) => [key, face]));
  const trains = [...layout.markers.values()].map(({ key, ...box }) => {
    const face = faces.get(key);
    return (
      face && (
        <TrainMarker
          key={key}
          {...face}
          {...box}
          lineColour={colour}
          selected={key === props.selectedKey}
          onSelect={props.onSelect}
        />
      )
    );
  });

  return (
    <View style={{ height: layout.height }}>
      {tracks}
      {trains}
      {names}
    </View>
  );
}
