import type { Config } from 'tailwindcss';

import appConfig from '../tailwind.config';

// With darkMode "media", NativeWind's browser runtime throws under the dev server. The theme is
// unaffected: it switches through CSS variables, not through `dark:` classes.
const config: Config = { ...appConfig, darkMode: 'class' };

export default config;
