export * from './export/exportPluralPort';
export * from './files/readImportFile';
export {
  DEFAULT_IMPORT_CHOICES,
  type ImportChoices,
  type StaleFront,
} from './normalizer/NormalizerContext';
export type { ImportReport } from './report/ReportBuilder';
export type { ImportWarning } from './report/WarningCounter';
export * from './source/ImportSource';
export * from './writer/applyImport';
export type { ImageEncoder } from './writer/AssetWriter';
export { previewImport, type ImportPreview } from './writer/previewImport';
