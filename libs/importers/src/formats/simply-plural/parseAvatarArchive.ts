import { SIMPLY_PLURAL_APP_ID } from '../../source/appIds';
import type { SourceData } from '../../source/SourceData';

const AVATAR_PATH_PATTERN = /(?:^|\/)([\w-]+)\.png$/;

/** Reads the entry paths of an avatar ZIP, or returns null if it has no `<member id>.png`. */
export function parseAvatarArchive(entryPaths: string[]): SourceData | null {
  const avatars = entryPaths.flatMap((path) => {
    const [, id] = AVATAR_PATH_PATTERN.exec(path) ?? [];
    if (id === undefined) return [];
    return { reference: { app: SIMPLY_PLURAL_APP_ID, id }, asset: { entryPaths: [path] } };
  });
  if (avatars.length === 0) return null;
  return { app: SIMPLY_PLURAL_APP_ID, system: { id: null, name: null }, members: [], avatars };
}
