import { z } from 'zod';
import type { JsonObject } from '../../parsing/jsonValues';
import { parseAssetUri } from '../../parsing/parseAssetUri';
import { readRows } from '../../parsing/readRows';
import { optionalNumber, optionalText, rawObject } from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceAsset } from '../../source/SourceData';
import { recordSchema } from './sharedSchemas';

/** An unknown `assetId` gives an asset without content, which is reported as missing. */
export type AssetLookup = (assetId: string) => SourceAsset;

const extensionsSchema = z.object({
  sheaf: rawObject.pipe(z.object({ bundle_path: optionalText })),
  covey: rawObject.pipe(
    z.object({
      aspect_ratio: z.number().positive().nullish().catch(null),
      waveform: z.array(z.number().min(0).max(1)).max(1000).optional().catch([]),
    }),
  ),
});

const assetSchema = recordSchema.extend({
  mime_type: optionalText,
  bundle_path: optionalText,
  data_base64: optionalText,
  data_uri: optionalText,
  uri: optionalText,
  duration_ms: optionalNumber,
  extensions: rawObject.pipe(extensionsSchema),
});

function convertAsset(row: z.output<typeof assetSchema>): SourceAsset {
  const uriAsset = parseAssetUri(row.data_uri ?? row.uri);
  const entryPaths = [
    row.bundle_path,
    row.extensions.sheaf.bundle_path,
    ...(uriAsset?.entryPaths ?? []),
  ];
  return {
    entryPaths: entryPaths.filter((path) => path !== null),
    base64: row.data_base64 ?? uriAsset?.base64,
    isRemote: uriAsset?.isRemote,
    mimeType: row.mime_type ?? uriAsset?.mimeType,
    aspectRatio: row.extensions.covey.aspect_ratio,
    durationSec: Math.max(0, row.duration_ms ?? 0) / 1000,
    waveform: row.extensions.covey.waveform,
  };
}

export function readAssets(file: JsonObject, warnings: WarningCounter): AssetLookup {
  const rows = readRows(file.assets, assetSchema, warnings);
  const assetsById = new Map(rows.map((row) => [row.id, convertAsset(row)]));
  return (assetId) => assetsById.get(assetId) ?? {};
}
