import { createLimit, perServer } from '../../platform/limits';
import { passwordMatches } from '../../platform/passwords';
import type { Settings } from '../../platform/settings';

// A whole kindergarten may share one address, so the address alone gets a wide allowance.
const limitsOf = perServer((_: Settings) => ({
  pair: createLimit(8, 15),
  address: createLimit(300, 15),
}));

type Attempt = { login: string; address: string; password: string; passwordHash: string };

/** Counts an attempt before checking it, so that parallel guesses cannot outrun the count. */
export async function checkPassword(settings: Settings, attempt: Attempt) {
  const limits = limitsOf(settings);
  const pair = `${attempt.address} ${attempt.login}`;
  await limits.pair.use(pair);
  await limits.address.use(attempt.address);
  if (!(await passwordMatches(attempt.passwordHash, attempt.password))) return false;
  await limits.pair.forget(pair);
  await limits.address.giveBack(attempt.address);
  return true;
}
