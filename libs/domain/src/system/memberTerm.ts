import { z } from 'zod';
import type { MemberTerm } from '../records';
import { createRequiredTextSchema } from '../validation';

export const MAX_MEMBER_TERM_LENGTH = 20;
export const DEFAULT_MEMBER_TERM: MemberTerm = { singular: 'member', plural: 'members' };

export const memberTermSchema = z.object({
  singular: createRequiredTextSchema(MAX_MEMBER_TERM_LENGTH, 'Enter the word for one of you.'),
  plural: createRequiredTextSchema(MAX_MEMBER_TERM_LENGTH, 'Enter the word for several of you.'),
});

export interface MemberTermForms extends MemberTerm {
  capitalizedSingular: string;
  capitalizedPlural: string;
}

function capitalizeText(text: string): string {
  return text.replace(/^./u, (character) => character.toUpperCase());
}

export function getMemberTermForms(term: MemberTerm | null): MemberTermForms {
  const { singular, plural } = term ?? DEFAULT_MEMBER_TERM;
  return {
    singular,
    plural,
    capitalizedSingular: capitalizeText(singular),
    capitalizedPlural: capitalizeText(plural),
  };
}
