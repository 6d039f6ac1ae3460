import type { Role } from './wire/shapes';

/** An admin may do every role's work; everyone else only their own. */
export function mayActAs(role: Role, needed: Role): boolean {
  return role === needed || role === 'admin';
}
