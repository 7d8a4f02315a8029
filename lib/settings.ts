type SettingName =
  | 'EXPO_PUBLIC_FIREBASE_API_KEY'
  | 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'
  | 'EXPO_PUBLIC_FUNCTIONS_REGION';

export interface Settings {
  apiKey: string;
  projectId: string;
  functionsUrl: string;
}

/** Throws an error that names every missing variable. */
export function parseSettings(variables: Record<SettingName, string | undefined>): Settings {
  const {
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
    EXPO_PUBLIC_FUNCTIONS_REGION: region,
  } = variables;
  if (!apiKey || !projectId || !region) {
    const missingNames = Object.entries(variables).flatMap(([name, value]) =>
      value ? [] : [name],
    );
    throw new Error(`Missing build settings: ${missingNames.join(', ')}. See .env.example.`);
  }
  return { apiKey, projectId, functionsUrl: `https://${region}-${projectId}.cloudfunctions.net` };
}
