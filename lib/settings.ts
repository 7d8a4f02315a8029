type SettingName =
  | 'EXPO_PUBLIC_FIREBASE_API_KEY'
  | 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'
  | 'EXPO_PUBLIC_FUNCTIONS_REGION';

export interface Settings {
  apiKey: string;
  projectId: string;
  functionsUrl: string;
}

export function parseSettings(
  variables: Record<SettingName, string | undefined>,
): Settings | { missingNames: string[] } {
  const {
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
    EXPO_PUBLIC_FUNCTIONS_REGION: region,
  } = variables;
  if (!apiKey || !projectId || !region) {
    const missingNames = Object.entries(variables).flatMap(([name, value]) =>
      value ? [] : [name],
    );
    return { missingNames };
  }
  return { apiKey, projectId, functionsUrl: `https://${region}-${projectId}.cloudfunctions.net` };
}
