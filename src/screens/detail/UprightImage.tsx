import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { rotateSize } from '../../core/geometry/imageRotation';
import { scaleSizeToFit, type Size } from '../../core/geometry/intrinsics';
import type { Playback, PlaybackImage } from '../../core/playback/Playback';
import { AnnotationLabel } from '../../ui/AnnotationLabel';

interface Props {
  playback: Playback;
  image: PlaybackImage;
  bounds: Size;
}

interface LayerProps extends Props {
  isVisible: boolean;
  onDecoded: (uri: string) => void;
}

/**
 * An image view is blank while it decodes a new file. So the next image loads in a hidden layer,
 * and replaces the visible one, together with its labels, when it is ready.
 */
export function UprightImage({ image, ...layerProps }: Props): ReactNode {
  // The visible layer, and the hidden one if there is one. The key is not the URI, because only a
  // new image view reports that it has decoded a file.
  const [layers, setLayers] = useState([{ key: 0, image }]);
  const [visibleLayer, hiddenLayer] = layers;
  if (!hiddenLayer && visibleLayer.image.uri !== image.uri) {
    setLayers([visibleLayer, { key: visibleLayer.key + 1, image }]);
  }
  const handleDecoded = useCallback((uri: string) => {
    setLayers((current) => (current[1]?.image.uri === uri ? [current[1]] : current));
  }, []);
  return layers.map((layer) => (
    <ImageLayer
      key={layer.key}
      image={layer.image}
      isVisible={layer === visibleLayer}
      onDecoded={handleDecoded}
      {...layerProps}
    />
  ));
}

function ImageLayer({ playback, image, bounds, isVisible, onDecoded }: LayerProps): ReactNode {
  const { uri, frame, uprightRotationDeg } = image;
  const { width, height } = scaleSizeToFit(
    rotateSize(frame.intrinsics, uprightRotationDeg),
    bounds,
  );
  const labels = useMemo(
    () => playback.listLabels(image, { width, height }),
    [playback, image, width, height],
  );
  const handleLoadEnd = useCallback(() => onDecoded(uri), [onDecoded, uri]);
  const transform = [{ rotate: `${uprightRotationDeg}deg` }];
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.layer, { width, height, opacity: isVisible ? 1 : 0 }]}
    >
      <Image
        testID="playback-image"
        source={{ uri }}
        fadeDuration={0}
        onLoadEnd={handleLoadEnd}
        style={{ ...rotateSize({ width, height }, uprightRotationDeg), transform }}
      />
      {labels.map((label) => (
        <AnnotationLabel key={label.id} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
