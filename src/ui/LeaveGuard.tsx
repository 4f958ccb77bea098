import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { Dialog } from './Dialog';

interface Props {
  hasChanges: boolean;
  title?: string;
  confirmLabel?: string;
}

/** Asks before a back button or a back gesture discards what the user has typed. */
export function LeaveGuard(props: Props): ReactNode {
  const { hasChanges, title = 'Discard your changes?', confirmLabel = 'Discard' } = props;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <Dialog
      isDestructive
      title={title}
      cancelLabel="Keep editing"
      confirmLabel={confirmLabel}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
