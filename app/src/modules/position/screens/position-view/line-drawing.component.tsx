import type { LineDiagram } from '@ttr/contract';
import { useMemo } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useFontScale } from '../../../../core/device';
import { useTheme } from '../../../../shared/theme';
import { useListProps } from '../../../../shared/ui';
import { Schematic } from '../../components/schematic/schematic.component';
import { closedTracks } from '../../rules/closed-tracks';
import { layOutSchematic } from '../../rules/schematic-layout';
import { strandsOf } from '../../rules/strands';
import { runKey } from '../../rules/train-words';
import { useStyles } from './position-view.style';
import type { PositionViewModel } from './position-view.view-model';
import { useSteadyScroll } from './steady-scroll.hook';

interface Props {
  diagram: LineDiagram;
  model: PositionViewModel;
  width: number;
}

/** Lets the last station be scrolled clear of the train's sheet. */
const BEHIND_SHEET = 0.55;

export function LineDrawing({ diagram, model, width }: Props) {
  const { markers, selection } = model;
  const styles = useStyles();
  const { colours } = useTheme();
  const window = useWindowDimensions();
  const strands = useMemo(() => strandsOf(diagram), [diagram]);
  const layout = layOutSchematic(strands, markers, width, useFontScale());
  const selectedKey = selection.marker && runKey(selection.marker);

  return (
    <ScrollView
      {...useListProps(model.refresh)}
      {...useSteadyScroll(layout, selectedKey)}
      testID="schematic"
      contentContainerStyle={
        selection.chosen
          ? { paddingBottom: window.height * BEHIND_SHEET }
          : styles.drawing
      }
    >
      <Schematic
        diagram={diagram}
        layout={layout}
        colour={model.line?.colour ?? colours.outline}
        closedTracks={closedTracks(diagram, model.status, model.now)}
        markers={markers}
        selectedKey={selectedKey}
        onSelect={selection.choose}
      />
    </ScrollView>
  );
}
