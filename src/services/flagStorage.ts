export const FLAG_KEYS = ['assistantOptIn'] as const;
export type FlagKey = (typeof FLAG_KEYS)[number];

/** Small booleans kept outside the database. A flag that was never set is false. */
export interface FlagStorage {
  getFlag(key: FlagKey): Promise<boolean>;
  setFlag(key: FlagKey, value: boolean): Promise<void>;
  clearFlags(): Promise<void>;
}
