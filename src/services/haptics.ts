export interface Haptics {
  success(): void;
  tap(): void;
}
