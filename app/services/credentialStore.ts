/** What proves a sign-in to `/auth/refresh` and `/auth/logout`. */
export type Proof = { userId: string; refreshToken?: string };

export type Credentials = Proof & { accessToken?: string; issuedAt?: number };

export type CredentialStore = {
  /** Whether the refresh token is left to an HttpOnly cookie. */
  useCookie: boolean;
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  forget(userId: string): Promise<void>;
  /** Sign-ins that ended here while the server could not be told. */
  loadEnded(): Promise<Proof[]>;
  saveEnded(proofs: Proof[]): Promise<void>;
  /** Runs a token exchange while nobody else who shares these credentials does. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
};
