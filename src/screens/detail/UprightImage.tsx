import { memo, useCallback, useState, type ReactNode } from 'react';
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

/**
 * An image view is blank while it decodes a new file. So the next image loads in a hidden layer,
 * and replaces the visible one when it is ready. The labels follow the visible image.
 */
export function UprightImage({ playback, image, bounds }: Props): ReactNode {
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
  const visibleSize = computeUprightSize(visibleLayer.image, bounds);
  return (
    <>
      {layers.map((layer) => (
        <ImageLayer
          key={layer.key}
          image={layer.image}
          size={computeUprightSize(layer.image, bounds)}
          isVisible={layer === visibleLayer}
          onDecoded={handleDecoded}
        />
      ))}
      <ImageLabels playback={playback} image={visibleLayer.image} {...visibleSize} />
    </>
  );
}

function computeUprightSize({ frame, uprightRotationDeg }: PlaybackImage, bounds: Size): Size {
  return scaleSizeToFit(rotateSize(frame.intrinsics, uprightRotationDeg), bounds);
}

interface LayerProps {
  image: PlaybackImage;
  size: Size;
  isVisible: boolean;
  onDecoded: (uri: string) => void;
}

function ImageLayer({ image, size, isVisible, onDecoded }: LayerProps): ReactNode {
  const { uri, uprightRotationDeg } = image;
  const handleLoadEnd = useCallback(() => onDecoded(uri), [onDecoded, uri]);
  const transform = [{ rotate: `${uprightRotationDeg}deg` }];
  return (
    <View aria-hidden={!isVisible} style={[styles.layer, size, { opacity: isVisible ? 1 : 0 }]}>
      <Image
        testID="playback-image"
        source={{ uri }}
        fadeDuration={0}
        onLoadEnd={handleLoadEnd}
        style={{ ...rotateSize(size, uprightRotationDeg), transform }}
      />
    </View>
  );
}

interface LabelProps extends Size {
  playback: Playback;
  image: PlaybackImage;
}

/** Memoized, so that adding a hidden layer does not repeat the search. */
const ImageLabels = memo(function ImageLabels(props: LabelProps): ReactNode {
  const { playback, image, ...size } = props;
  return (
    <View style={[styles.layer, size]}>
      {playback.listLabels(image, size).map((label) => (
        <AnnotationLabel key={label.id} label={label} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
