/** Set both variables to test against a running `npm run dev` instead of a fresh build. */
export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8181';
export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:8100';
