import {
  buildWaveform,
  MAX_VOICE_DURATION_SEC,
  WAVEFORM_SAMPLE_COUNT,
  type Attachment,
} from '@covey/domain';
import type { RecordingProgress, VoiceRecorder } from '@covey/mobile/core';
import type { AttachmentStore } from '@covey/storage';
import { millisecondsInSecond } from 'date-fns/constants';

interface RecordingState {
  elapsedSec: number;
  /** The last `WAVEFORM_SAMPLE_COUNT` loudness samples, from 0 to 1. */
  recentLevels: number[];
}

/** One recording into a temporary file. */
export class VoiceRecording {
  private readonly path: string;
  private readonly listeners = new Set<() => void>();
  private readonly levels: number[] = [];
  private state: RecordingState = {
    elapsedSec: 0,
    recentLevels: new Array<number>(WAVEFORM_SAMPLE_COUNT).fill(0),
  };
  private startResult = Promise.resolve();

  constructor(
    private readonly recorder: VoiceRecorder,
    private readonly attachments: AttachmentStore,
  ) {
    this.path = attachments.createTemporaryPath('m4a');
  }

  readonly getState = (): RecordingState => this.state;

  readonly subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The recorder has no duration limit of its own, so `onLimitReached` must stop the recording. */
  startRecording(onLimitReached: () => void): Promise<void> {
    const handleProgress = ({ elapsedMs, level }: RecordingProgress): void => {
      const elapsedSec = Math.min(elapsedMs / millisecondsInSecond, MAX_VOICE_DURATION_SEC);
      this.levels.push(level);
      this.state = { elapsedSec, recentLevels: [...this.state.recentLevels.slice(1), level] };
      for (const listener of this.listeners) listener();
      if (elapsedSec === MAX_VOICE_DURATION_SEC) onLimitReached();
    };
    this.startResult = this.recorder.startRecording(this.path, handleProgress);
    return this.startResult;
  }

  /** Waits for the start before it stops the recorder, so the microphone never stays on. */
  async saveAttachment(): Promise<Attachment> {
    await this.startResult;
    await this.recorder.stopRecording();
    return {
      kind: 'voice',
      path: await this.attachments.addFile(this.path, 'm4a'),
      durationSec: Math.max(1, Math.floor(this.state.elapsedSec)),
      waveform: buildWaveform(this.levels),
    };
  }
}
