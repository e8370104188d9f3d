// Not the development ports, so that the tests can run beside `npm run dev`.
export const PORTS = { SERVER_PORT: '5150', SIMULATOR_PORT: '5151', METRO_PORT: '8181' };

export const APP_URL = `http://localhost:${PORTS.METRO_PORT}`;
export const SERVER_URL = `http://127.0.0.1:${PORTS.SERVER_PORT}`;
export const SIMULATOR_URL = `http://127.0.0.1:${PORTS.SIMULATOR_PORT}`;
