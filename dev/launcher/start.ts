import concurrently from 'concurrently';
import QRCode from 'qrcode';

import {
  expoGoUrl,
  listenHost,
  LOOPBACK_HOST,
  ports,
  previewUrl,
  publicHost,
  serverUrl,
} from './addresses';
import { findMissingPrerequisite } from './prerequisites';

const PYTHON_MODULE_COMMAND = 'poetry -C server run python -u -m';

const commands = [
  {
    name: 'simulator',
    command: `${PYTHON_MODULE_COMMAND} dev.simulator --host ${listenHost} --port ${ports.SIMULATOR_PORT}`,
  },
  {
    name: 'server',
    command: `${PYTHON_MODULE_COMMAND} dev.server`,
    env: {
      HOST: listenHost,
      PORT: ports.SERVER_PORT,
      PUBLIC_URL: process.env.PUBLIC_URL ?? serverUrl,
      SIMULATOR_URL: `http://${LOOPBACK_HOST}:${ports.SIMULATOR_PORT}`,
      SIMULATOR_PUBLIC_URL: `http://${publicHost}:${ports.SIMULATOR_PORT}`,
      APP_REDIRECT_URIS: `paraphe://auth,${expoGoUrl}/--/auth,${previewUrl}/auth`,
    },
  },
  {
    name: 'app',
    command: `expo start dev --go --port ${ports.METRO_PORT}`,
    env: {
      EXPO_PUBLIC_API_URL: serverUrl,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    },
  },
];

async function startDevelopment(): Promise<void> {
  const missingPrerequisite = await findMissingPrerequisite();
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    process.exit(1);
  }

  console.log(await QRCode.toString(expoGoUrl, { type: 'terminal', small: true }));
  console.log(`Phone:   scan the code with Expo Go (${expoGoUrl})`);
  console.log(`Preview: ${previewUrl}\n`);

  const { result } = concurrently(commands, { killOthersOn: ['failure', 'success'] });
  await result.catch(() => process.exit(1));
}

void startDevelopment();
