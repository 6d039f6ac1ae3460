import { hash, verify } from '@node-rs/argon2';

import { newSecret } from './secrets';

/** Argon2id at OWASP's lowest-memory setting, as a whole shift may sign in at once. */
const COST = { memoryCost: 7_168, timeCost: 5, parallelism: 1 };

export const hashPin = (pin: string) => hash(pin, COST);

let decoy: Promise<string> | undefined;

/** With no hash to check it does the same work, so an unknown name takes as long to refuse. */
export async function pinMatches(pinHash: string | undefined, pin: string): Promise<boolean> {
  return verify(pinHash ?? (await (decoy ??= hashPin(newSecret()))), pin);
}
