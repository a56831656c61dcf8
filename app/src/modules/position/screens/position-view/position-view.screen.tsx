import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { joinParts, useFormat } from '../../../../shared/format';
import { QueryView, Screen } from '../../../../shared/ui';
import { LineBell } from '../../../alert';
import { TrainSheet } from '../../components/train-sheet/train-sheet.component';
import { useT } from '../../strings';
import { LineDrawing } from './line-drawing.component';
import { DirectionHeader, LineNotices } from './line-notices.component';
import { useStyles } from './position-view.style';
import { usePositionViewModel } from './position-view.view-model';

export function PositionViewScreen() {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const model = usePositionViewModel();
  const { lineId, line, diagram, selection } = model;
  const [width, setWidth] = useState(useWindowDimensions().width);

  return (
    <Screen
      title={line ? format.name(line) : t('title')}
      subtitle={joinParts(model.freshness, format.zoneLabel)}
      savedAt={model.positions.fetchedAt}
      actions={line && <LineBell lineId={lineId} />}
      scroll={false}
      pinned={
        diagram.data && (
          <>
            <LineNotices model={model} />
            <DirectionHeader diagram={diagram.data} />
          </>
        )
      }
      overlay={
        selection.chosen && (
          <TrainSheet
            lineId={lineId}
            train={selection.train}
            tapped={selection.marker}
            onClose={() => selection.choose(undefined)}
          />
        )
      }
    >
      {diagram.data ? (
        <View
          style={styles.fill}
          // A screen that is hidden behind another reports no width.
          onLayout={({ nativeEvent }) =>
            setWidth(nativeEvent.layout.width || width)
          }
        >
          <LineDrawing diagram={diagram.data} model={model} width={width} />
        </View>
      ) : (
        <View style={styles.states}>
          <QueryView query={diagram}>{() => null}</QueryView>
        </View>
      )}
    </Screen>
  );
}
