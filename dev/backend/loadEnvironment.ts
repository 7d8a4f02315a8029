// Import this module first: firebase-admin reads the environment when it is loaded.
import { LOCAL_ENVIRONMENT } from './environment';

Object.assign(process.env, LOCAL_ENVIRONMENT);
