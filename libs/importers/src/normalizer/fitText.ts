import { MAX_TITLE_LENGTH } from '@covey/domain';
import { FALLBACK_NAME } from './MemberResolver';
import type { NormalizerContext } from './NormalizerContext';
import { truncateText } from './splitText';

export interface TargetField {
  maxLength: number;
  /** What users call the text, such as "Description". */
  label: string;
  /** The source id of the row that holds the text. */
  rowId: string;
  memberId?: string | null;
  time?: number | null;
}

/**
 * Returns as much of `text` as `target` holds. A note continues a long text, and repeats a name or
 * another short text in full.
 */
export function fitText(context: NormalizerContext, text: string, target: TargetField): string {
  const fittedText = truncateText(text, target.maxLength);
  if (fittedText.length === text.length) return text;

  const isContinued = target.maxLength > MAX_TITLE_LENGTH;
  context.warnings.addWarning('longText');
  context.overflowNotes.push({
    id: JSON.stringify([target.label, target.rowId]),
    kind: 'thought',
    title: `${target.label} (${isContinued ? 'continued' : 'in full'})`,
    body: isContinued ? text.slice(fittedText.length) : text,
    memberId: target.memberId,
    time: target.time,
  });
  return fittedText;
}

export function fitOptionalText(
  context: NormalizerContext,
  text: string | null | undefined,
  target: TargetField,
): string | null {
  return text === null || text === undefined ? null : fitText(context, text, target);
}

export function fitName(
  context: NormalizerContext,
  name: string | null,
  target: TargetField,
): string {
  if (name === null) context.warnings.addWarning('blankName');
  return fitText(context, name?.trim() ?? FALLBACK_NAME, target);
}
