import { useQuery } from '@tanstack/react-query';
import FileArchive from 'lucide-react-native/icons/file-archive';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Item } from '../../core/library/Item';
import { useToolkit } from '../../ui/AppRuntime';
import { useColors } from '../../ui/theme';

const THUMBNAIL_SIZE = 64;

export function Thumbnail({ item }: { item: Item }): ReactNode {
  const { thumbnails } = useToolkit();
  const colors = useColors();
  const { data: uri } = useQuery({
    queryKey: ['thumbnail', item.filePath],
    queryFn: () => thumbnails.getUri(item),
    enabled: item.thumbnailRotationDeg !== null,
    staleTime: 'static',
  });
  const Icon = item.type === 'diagnostic_dump' ? FileArchive : ImageIcon;
  return (
    <View style={[styles.frame, { backgroundColor: colors.pressed }]}>
      {uri ? (
        <Image
          testID="thumbnail"
          source={{ uri }}
          resizeMethod="resize"
          style={[
            StyleSheet.absoluteFill,
            { transform: [{ rotate: `${item.thumbnailRotationDeg}deg` }] },
          ]}
        />
      ) : (
        <Icon size={24} strokeWidth={1.5} color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
