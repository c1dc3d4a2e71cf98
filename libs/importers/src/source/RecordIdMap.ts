import { deriveId, idSchema, type RecordType } from '@covey/domain';
import { COVEY_APP_ID } from './appIds';

export type IdScope = RecordType | 'PollOption';

/** Maps a file's ids to record ids that are the same on every device and in every import. */
export class RecordIdMap {
  // Hashing is the slowest step on Hermes, and the preview and the import need the same ids.
  private readonly cachedIdsByScope = new Map<IdScope, Map<string, string>>();

  constructor(
    private readonly app: string,
    private readonly systemId: string | null,
  ) {}

  getRecordId(scope: IdScope, sourceId: string): string {
    // Covey's own export keeps its ids, so importing it on the same device adds nothing.
    if (this.app === COVEY_APP_ID && idSchema.safeParse(sourceId).success) return sourceId;

    const cachedIds = this.cachedIdsByScope.get(scope) ?? new Map<string, string>();
    const id = cachedIds.get(sourceId) ?? deriveId(this.app, this.systemId, scope, sourceId);
    this.cachedIdsByScope.set(scope, cachedIds.set(sourceId, id));
    return id;
  }
}
