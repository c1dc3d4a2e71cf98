import { findAudioExtension } from '../files/mimeTypes';
import type { SourceAsset } from '../source/SourceData';
import type { ImportAsset } from './ImportRecord';
import type { NormalizerContext } from './NormalizerContext';

/** Returns null, and counts the reason, if the content of `source` is not in the file. */
export function locateAsset(
  context: NormalizerContext,
  source: SourceAsset | null = null,
): ImportAsset | null {
  if (source === null) return null;
  const { archive, archiveDirectory } = context.source;
  const entryPath = source.entryPaths
    ?.map((path) => path.replace(/^\.?\//, ''))
    .flatMap((path) => [archiveDirectory + path, path])
    .find((path) => archive?.hasEntry(path));

  if (entryPath === undefined && !source.base64) {
    if (!source.isOptional)
      context.warnings.addWarning(source.isRemote ? 'remoteAsset' : 'missingAsset');
    return null;
  }
  return {
    source,
    entryPath: entryPath ?? null,
    audioExtension: findAudioExtension(source.mimeType ?? ''),
  };
}
