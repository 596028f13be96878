export interface TextStore {
  read(key: string): Promise<string | null>;
  /** Replaces the text wholly or not at all. */
  write(key: string, text: string): Promise<void>;
  /** Reports what another browser tab writes. */
  watch?(key: string, onChange: (text: string) => void): void;
}
