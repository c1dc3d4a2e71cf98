import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../records';
import { createRequiredTextSchema, parseInput } from '../validation';

export const MAX_ROLE_COUNT = 20;

export const rolesSchema = z
  .array(createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a role.'))
  .max(MAX_ROLE_COUNT, `Use ${MAX_ROLE_COUNT} roles or fewer.`);

/** Returns `roles` with `newRole` at the end, unless it is already there in any letter case. */
export function addRole(roles: readonly string[], newRole: string): string[] {
  const isDuplicate = roles.some((role) => role.toLowerCase() === newRole.trim().toLowerCase());
  return isDuplicate ? [...roles] : parseInput(rolesSchema, [...roles, newRole]);
}
