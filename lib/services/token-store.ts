/** Secure storage for the session token. */
export interface TokenStore {
  getToken(): string | null;
  setToken(token: string): void;
  clearToken(): Promise<void>;
}
