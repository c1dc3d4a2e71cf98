import { SYSTEM_FEATURES, SYSTEM_ID } from '@covey/domain';
import type { AttachmentStore, RecordStore } from '@covey/storage';
import { VOICE_BYTES_PER_MS } from '../fakes/fakeVoice';
import { addChat, SAMPLE_VOICE_ATTACHMENT } from './sampleChat';
import { addExtremes, LONG_NAME } from './sampleExtremes';
import { addFrontHistory } from './sampleFronts';
import { addHabits } from './sampleHabits';
import { addGroups, addMainMember, addMembers } from './sampleMembers';
import { addNotes } from './sampleNotes';
import { addPolls } from './samplePolls';
import { addSleepLogs } from './sampleSleep';
import { SampleWriter, type SampleOptions } from './SampleWriter';

export const SAMPLE_DESCRIPTIONS = {
  empty: 'Empty, after onboarding',
  minimal: 'Minimal: three members',
  typical: 'Typical: 30 members',
  extreme: 'Extreme: long names',
  large: 'Large: 1,000 members (slow)',
};

export type SampleName = keyof typeof SAMPLE_DESCRIPTIONS;

export const SAMPLE_NAMES = Object.keys(SAMPLE_DESCRIPTIONS) as SampleName[];

const SAMPLE_SIZES = {
  extreme: {
    memberCount: 10,
    groupCount: 4,
    sessionCount: 200,
    messageCount: 100,
    noteCount: 10,
    dayCount: 30,
  },
  typical: {
    memberCount: 30,
    groupCount: 4,
    sessionCount: 5_000,
    messageCount: 5_000,
    noteCount: 86,
    dayCount: 730,
  },
  large: {
    memberCount: 1_000,
    groupCount: 300,
    sessionCount: 120_000,
    messageCount: 120_000,
    noteCount: 5_000,
    dayCount: 1_826,
  },
};

function addHistory(writer: SampleWriter, size: (typeof SAMPLE_SIZES)['typical']): void {
  const memberIds = addMembers(writer, size.memberCount);
  addGroups(writer, memberIds, size.groupCount);
  addFrontHistory(writer, memberIds, size.sessionCount, size.dayCount);
  addChat(writer, memberIds, size.messageCount, size.dayCount);
  addNotes(writer, memberIds, size.noteCount, size.dayCount);
  addHabits(writer, size.dayCount);
  addSleepLogs(writer, size.dayCount);
  addPolls(writer);
}

/** Writes a sample into a new store. Its latest events lie just before `options.now`. */
export async function saveSample(
  { store, attachments }: { store: RecordStore; attachments: AttachmentStore },
  name: SampleName,
  options: SampleOptions,
): Promise<void> {
  const writer = new SampleWriter(store, options);
  const hasHistory = name !== 'empty' && name !== 'minimal';

  store.runTransaction(() => {
    const systemName = name === 'extreme' ? LONG_NAME : 'The Orchard';
    writer.addRecord('System', 1, {
      id: SYSTEM_ID,
      name: systemName,
      enabledFeatures: [...SYSTEM_FEATURES],
    });
    if (hasHistory) addHistory(writer, SAMPLE_SIZES[name]);
    if (name === 'extreme') addExtremes(writer);
    if (name === 'minimal') {
      for (const memberName of ['Atlas', 'Bee', 'Cass'] as const) addMainMember(writer, memberName);
    }
  });

  if (hasHistory) {
    const { path, durationSec } = SAMPLE_VOICE_ATTACHMENT;
    await attachments.writeChunk(
      path,
      0,
      new Uint8Array(durationSec * 1000 * VOICE_BYTES_PER_MS),
      true,
    );
  }
}
