import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';

function findLanHost(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

/** The address under which a phone reaches this computer. */
export const publicHost = process.env.DEV_HOST ?? findLanHost() ?? LOOPBACK_HOST;
export const listenHost = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';

export const ports = {
  SERVER_PORT: process.env.SERVER_PORT ?? '5050',
  SIMULATOR_PORT: process.env.SIMULATOR_PORT ?? '5051',
  METRO_PORT: process.env.METRO_PORT ?? '8081',
};

export const serverUrl = `http://${publicHost}:${ports.SERVER_PORT}`;
export const previewUrl = `http://localhost:${ports.METRO_PORT}`;
export const expoGoUrl = `exp://${publicHost}:${ports.METRO_PORT}`;
