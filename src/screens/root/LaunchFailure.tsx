import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getUserMessage } from '../../core/errors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useColors } from '../../ui/theme';

export function LaunchFailure({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <EmptyState
        icon={DatabaseZap}
        title="Couldn’t open your data"
        message={`Nothing was deleted. If the phone is full, free some space. ${getUserMessage(error)}`}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
