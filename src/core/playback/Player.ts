import { createStore } from 'zustand/vanilla';

import type { Playback, PlaybackImage } from './Playback';

const TICK_INTERVAL_MS = 33;
/** Playing skips the rest of a pause, or of any other interval without images. */
const MAX_IMAGE_DURATION_US = 1e6;

export interface PlayerState {
  isPlaying: boolean;
  /** The requested image. `image` follows as soon as it has been read. */
  imageIndex: number;
  image: PlaybackImage | null;
  error: Error | null;
}

/** Plays, scrubs and steps through the images of a recording that has at least one. */
export class Player {
  readonly store = createStore<PlayerState>(() => ({
    isPlaying: false,
    imageIndex: 0,
    image: null,
    error: null,
  }));
  readonly lastImageIndex: number;

  private positionUs = 0;
  private lastTickMs = 0;
  private timer?: ReturnType<typeof setInterval>;
  private isLoading = false;

  constructor(readonly playback: Playback) {
    this.lastImageIndex = playback.imageFrames.length - 1;
  }

  /** Restarts if the last image is shown. */
  play(): void {
    const { imageIndex } = this.store.getState();
    this.seekToImage(imageIndex === this.lastImageIndex ? 0 : imageIndex);
    this.lastTickMs = Date.now();
    this.timer = setInterval(() => this.advancePosition(), TICK_INTERVAL_MS);
    this.store.setState({ isPlaying: true });
  }

  pause(): void {
    clearInterval(this.timer);
    this.store.setState({ isPlaying: false });
  }

  /** Also pauses. An index outside the recording selects its first or last image. */
  seekToImage(requestedIndex: number): void {
    const imageIndex = Math.max(0, Math.min(requestedIndex, this.lastImageIndex));
    this.pause();
    this.positionUs = this.playback.imageFrames[imageIndex].timestampUs;
    this.showImage(imageIndex);
  }

  private advancePosition(): void {
    const { imageFrames } = this.playback;
    const nowMs = Date.now();
    this.positionUs += (nowMs - this.lastTickMs) * 1000;
    this.lastTickMs = nowMs;
    const imageIndex = this.playback.findImageIndex(this.positionUs);
    if (imageIndex === this.lastImageIndex) {
      this.pause();
    } else if (this.positionUs - imageFrames[imageIndex].timestampUs > MAX_IMAGE_DURATION_US) {
      this.positionUs = imageFrames[imageIndex + 1].timestampUs;
    }
    if (imageIndex !== this.store.getState().imageIndex) this.showImage(imageIndex);
  }

  private showImage(imageIndex: number): void {
    this.store.setState({ imageIndex });
    if (!this.isLoading) void this.loadRequestedImage();
  }

  /** Reads one image at a time, and skips those that were requested in the meantime. */
  private async loadRequestedImage(): Promise<void> {
    const { imageIndex } = this.store.getState();
    this.isLoading = true;
    try {
      this.store.setState({ image: await this.playback.loadImage(imageIndex), error: null });
    } catch (error) {
      this.store.setState({ image: null, error: error as Error });
      this.pause();
    }
    this.isLoading = false;
    if (this.store.getState().imageIndex !== imageIndex) void this.loadRequestedImage();
  }
}
