import { create } from 'axios';

import { serverAddress } from './serverAddress';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The one client for every call to the festival's server. */
export const api = create({ timeout: REQUEST_TIMEOUT_MS });

api.interceptors.request.use(request => Object.assign(request, { baseURL: serverAddress() }));
