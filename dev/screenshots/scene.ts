import type { AppDriver } from './AppDriver';

export interface Scene {
  name: string;
  /** Continues from the previous scene of the sequence. */
  runSteps: (app: AppDriver) => Promise<unknown>;
  /** Otherwise the screenshot waits until no skeleton or spinner is visible. */
  isLoading?: boolean;
}

/** Scenes that share one page and one workspace. */
export interface SceneSequence {
  name: string;
  /** Any other console warning, console error or page error fails the run. */
  expectedWarning?: RegExp;
  scenes: Scene[];
}

/** Chromium logs every refused or interrupted request. */
export const HTTP_REFUSAL_WARNING = /responded with a status of 4\d\d/;
export const OFFLINE_WARNING = /net::ERR_|@firebase\/firestore/;

export function defineScene(name: string, runSteps: Scene['runSteps']): Scene {
  return { name, runSteps };
}

export function defineLoadingScene(name: string, runSteps: Scene['runSteps']): Scene {
  return { name, runSteps, isLoading: true };
}
