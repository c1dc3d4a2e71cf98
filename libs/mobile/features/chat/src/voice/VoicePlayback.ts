import { ValidationError } from '@covey/domain';
import type { VoicePlayer } from '@covey/mobile/core';
import type { AttachmentStore } from '@covey/storage';

interface PlaybackState {
  attachmentName: string;
  positionMs: number;
  isPaused: boolean;
}

/** Plays one attachment at a time and publishes its progress. */
export class VoicePlayback {
  private readonly listeners = new Set<() => void>();
  private state: PlaybackState | null = null;
  private isRecording = false;

  constructor(
    private readonly player: VoicePlayer,
    private readonly attachments: AttachmentStore,
  ) {}

  /** Returns null unless `attachmentName` is playing or paused. */
  getState(attachmentName: string): PlaybackState | null {
    return this.state?.attachmentName === attachmentName ? this.state : null;
  }

  readonly subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Refuses playback until the returned function is called. On iOS, playback changes the category
   * of the audio session, which ends a running recording.
   */
  acquireRecordingLock(): () => void {
    this.isRecording = true;
    return () => {
      this.isRecording = false;
    };
  }

  async togglePlayback(attachmentName: string): Promise<void> {
    if (this.isRecording) throw new ValidationError('Finish your recording first.');
    const state = this.getState(attachmentName);
    if (state === null) return this.startPlayback(attachmentName);
    this.setState({ ...state, isPaused: !state.isPaused });
    return state.isPaused ? this.player.resumePlayback() : this.player.pausePlayback();
  }

  async stopPlayback(): Promise<void> {
    if (this.state === null) return;
    this.setState(null);
    await this.player.stopPlayback();
  }

  private async startPlayback(attachmentName: string): Promise<void> {
    await this.stopPlayback();
    this.setState({ attachmentName, positionMs: 0, isPaused: false });
    try {
      await this.player.startPlayback(this.attachments.getPath(attachmentName), {
        onProgress: (positionMs) => {
          const state = this.getState(attachmentName);
          if (state !== null) this.setState({ ...state, positionMs });
        },
        onEnd: () => {
          if (this.getState(attachmentName) !== null) void this.stopPlayback();
        },
      });
    } catch (error) {
      this.setState(null);
      throw error;
    }
  }

  private setState(state: PlaybackState | null): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
