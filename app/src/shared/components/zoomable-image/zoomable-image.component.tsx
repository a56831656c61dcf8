import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { imageResource, useResource } from '../../../core/backend';
import { IconButton, QueryView, Text } from '../../ui';
import { useZoom } from './use-zoom.hook';
import { fitInto, MOST_SCALE } from './zoom';
import { useT } from './zoomable-image.strings';
import { useStyles } from './zoomable-image.style';

const BUTTON_STEP = 2;

/** A wide picture still gets a frame tall enough to zoom in, and a tall one leaves room to scroll. */
const frameRatioFor = (pictureRatio: number) =>
  Math.min(1.2, Math.max(0.8, pictureRatio));

function useAspectRatio(uri: string): number {
  const [ratio, setRatio] = useState(1);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setRatio(width / height),
      () => setRatio(1),
    );
  }, [uri]);
  return ratio;
}

function Viewer({ uri, label }: { uri: string; label: string }) {
  const t = useT();
  const styles = useStyles();
  const ratio = useAspectRatio(uri);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { gesture, style, scale, zoomBy } = useZoom(fitInto(frame, ratio));

  return (
    <View style={styles.card}>
      <GestureDetector
        gesture={gesture}
        touchAction={scale > 1 ? 'none' : 'pan-y'}
      >
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={[styles.frame, { aspectRatio: frameRatioFor(ratio) }]}
          onLayout={({ nativeEvent: { layout } }) =>
            setFrame({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View aria-hidden style={[styles.fill, style]}>
            <Image
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="scale"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <Text variant="caption" colour="muted" style={styles.hint}>
          {scale > 1 ? `${Math.round(scale * 100)}%` : t('hint')}
        </Text>
        <IconButton
          icon="remove"
          label={t('zoomOut')}
          disabled={scale <= 1}
          onPress={() => zoomBy(1 / BUTTON_STEP)}
        />
        <IconButton
          icon="add"
          label={t('zoomIn')}
          disabled={scale >= MOST_SCALE}
          onPress={() => zoomBy(BUTTON_STEP)}
        />
      </View>
    </View>
  );
}

/** A picture from the backend, in a card. Once seen, it opens offline too. */
export function ZoomableImage({ url, label }: { url: string; label: string }) {
  const image = useResource(imageResource(url));
  return (
    <QueryView query={image}>
      {uri => <Viewer key={url} uri={uri} label={label} />}
    </QueryView>
  );
}
