import { PhoneClient } from './PhoneClient';
import { EMULATOR_HOST, getPort } from '../../backend/addresses';

/** Drives live calls from tests and the customer page. */
export const phoneSimulator = new PhoneClient(`http://${EMULATOR_HOST}:${getPort('phone')}`);
