import { MAX_TITLE_LENGTH } from '@covey/domain';
import { FALLBACK_NAME } from './MemberDirectory';
import type { NormalizerContext } from './NormalizerContext';
import { truncateText } from './splitText';

export interface TextSlot {
  maxLength: number;
  /** What users call the text, such as "Description". */
  label: string;
  /** The source id of the row that holds the text. */
  rowId: string;
  memberId?: string | null;
  time?: number | null;
}

/**
 * Returns as much of `text` as `slot` holds. A note continues a long text, and repeats a name or
 * another short text in full.
 */
export function fitText(context: NormalizerContext, text: string, slot: TextSlot): string {
  const fittedText = truncateText(text, slot.maxLength);
  if (fittedText.length === text.length) return text;

  const isContinued = slot.maxLength > MAX_TITLE_LENGTH;
  context.warnings.addWarning('longText');
  context.overflowNotes.push({
    id: JSON.stringify([slot.label, slot.rowId]),
    kind: 'thought',
    title: `${slot.label} (${isContinued ? 'continued' : 'in full'})`,
    body: isContinued ? text.slice(fittedText.length) : text,
    memberId: slot.memberId,
    time: slot.time,
  });
  return fittedText;
}

export function fitOptionalText(
  context: NormalizerContext,
  text: string | null | undefined,
  slot: TextSlot,
): string | null {
  return text === null || text === undefined ? null : fitText(context, text, slot);
}

export function fitName(context: NormalizerContext, name: string | null, slot: TextSlot): string {
  if (name === null) context.warnings.addWarning('blankName');
  return fitText(context, name?.trim() ?? FALLBACK_NAME, slot);
}
