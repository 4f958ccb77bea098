import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { ShutterButton } from '../../ui/camera/ShutterButton';
import { SPACING } from '../../ui/theme';

interface Props {
  isPaused: boolean;
  isPlanExpanded: boolean;
  onPause: () => void;
  onResume: () => void;
  onStop: () => void;
  onTogglePlan: () => void;
}

/** The buttons of a running or paused capture. */
export function CaptureControls(props: Props): ReactNode {
  const { isPaused, isPlanExpanded } = props;
  return (
    <View style={styles.row}>
      <View style={styles.sideButton}>
        {isPaused ? (
          <Button label="Resume" icon={Play} onPress={props.onResume} />
        ) : (
          <Button variant="secondary" label="Pause" icon={Pause} onPress={props.onPause} />
        )}
      </View>
      <ShutterButton isRecording onPress={props.onStop} />
      <View style={styles.sideButton}>
        <Button
          variant="secondary"
          label={isPlanExpanded ? 'Camera' : 'Plan'}
          icon={isPlanExpanded ? Minimize2 : Maximize2}
          onPress={props.onTogglePlan}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sideButton: { flex: 1 },
});
