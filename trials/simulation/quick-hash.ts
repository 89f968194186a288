// Argon2 at its lowest cost and off the thread pool, whose timing would decide races and so spoil a replay.
import { hashSync, verifySync } from '@node-rs/argon2';

export const hash = async (secret: string) => hashSync(secret, { memoryCost: 8, timeCost: 1 });
export const verify = async (stored: string, secret: string) => verifySync(stored, secret);
