import { hash, verify } from '@node-rs/argon2';
import { randomInt } from 'node:crypto';
import pLimit from 'p-limit';

// argon2id is slow by design. One check at a time leaves the other cores to everyone else,
// and issuing has its own queue so that an import never holds up a sign-in.
const checking = pLimit(1);
const issuing = pLimit(1);

export const hashPassword = (password: string) => issuing(() => hash(password.normalize('NFC')));

export const passwordMatches = (passwordHash: string, password: string) =>
  checking(() => verify(passwordHash, password.normalize('NFC')));

// No look-alike characters: these are read from paper.
const READABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

export const randomPassword = () =>
  Array.from({ length: 12 }, () => READABLE[randomInt(READABLE.length)]).join('');
