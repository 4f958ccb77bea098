export type Pixel = [x: number, y: number];

export interface ReplayState {
  error: string;
  timeUs: number;
  isPlaying: boolean;
  frameTimestampUs: number;
  isMapVisible: boolean;
  labels: string[];
  /** What the command emitted, each as a name followed by the arguments. */
  events: [name: string, ...values: unknown[]][];
}

export interface RenderedView {
  size: Pixel;
  imageTimestampUs: number;
  /** A 3D marker under the map root. */
  marker: Pixel;
  annotation: Pixel;
  /** A spot that is painted into the recorded image. */
  landmark: Pixel;
}

/** Both plugins are driven by the same "name=value" commands, so they share their tests. */
export interface ReplayEngine {
  /** Returns the state after each command. */
  runCommands(commands: string[]): ReplayState[];
  /** Runs `commands`, then seeks to each time and returns the first view after the seek. */
  renderViews(commands: string[], timesUs: number[]): Promise<RenderedView[]>;
}
