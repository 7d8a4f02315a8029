export type CallPort = Record<string, never>;
