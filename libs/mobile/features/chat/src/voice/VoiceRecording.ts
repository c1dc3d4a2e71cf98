import { buildWaveform, MAX_VOICE_DURATION_SEC, type Attachment } from '@covey/domain';
import type { RecordingProgress, VoiceRecorder } from '@covey/mobile/core';
import type { AttachmentStore } from '@covey/storage';
import { millisecondsInSecond } from 'date-fns/constants';

export interface RecordingState {
  elapsedSec: number;
  /** Every loudness sample so far, from 0 to 1. */
  levels: number[];
}

export interface RecordingListener {
  onProgress: (state: RecordingState) => void;
  /** The recorder has no limit of its own, so the listener must stop the recording. */
  onLimitReached: () => void;
}

export const INITIAL_RECORDING_STATE: RecordingState = { elapsedSec: 0, levels: [] };

/** One recording into a temporary file. */
export class VoiceRecording {
  private readonly path: string;
  private state = INITIAL_RECORDING_STATE;
  private startResult = Promise.resolve();
  private stopResult: Promise<void> | null = null;

  constructor(
    private readonly recorder: VoiceRecorder,
    private readonly attachments: AttachmentStore,
  ) {
    this.path = attachments.createTemporaryPath('m4a');
  }

  startRecording({ onProgress, onLimitReached }: RecordingListener): Promise<void> {
    const handleProgress = ({ elapsedMs, level }: RecordingProgress): void => {
      if (this.stopResult !== null) return;
      const elapsedSec = Math.min(elapsedMs / millisecondsInSecond, MAX_VOICE_DURATION_SEC);
      this.state = { elapsedSec, levels: [...this.state.levels, level] };
      onProgress(this.state);
      if (elapsedSec === MAX_VOICE_DURATION_SEC) onLimitReached();
    };
    this.startResult = this.recorder.startRecording(this.path, handleProgress);
    return this.startResult;
  }

  /** Waits for the start, so the microphone never stays on. Further calls do nothing more. */
  stopRecording(): Promise<void> {
    this.stopResult ??= this.startResult.then(() => this.recorder.stopRecording());
    return this.stopResult;
  }

  async saveAttachment(): Promise<Attachment> {
    await this.stopRecording();
    return {
      kind: 'voice',
      path: await this.attachments.addFile(this.path, 'm4a'),
      durationSec: Math.max(1, Math.floor(this.state.elapsedSec)),
      waveform: buildWaveform(this.state.levels),
    };
  }
}
