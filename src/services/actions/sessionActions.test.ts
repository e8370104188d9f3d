import { countOtherUsersBatches } from '@/services/queue/batchStorage';

import {
  buildCompany,
  buildOnBoardSlip,
  buildSlips,
  DRIVER,
  OTHER_DRIVER,
} from '../../../test/fakes/builders';
import { advanceTime } from '../../../test/support/appProcess';
import { startApp } from '../../../test/support/startApp';

async function signInAs(app, user) {
  app.api.user = user;
  await app.actions.signIn();
  await app.actions.selectCompany(app.api.companies[0]);
  await advanceTime();
}

async function startWithQueuedBatch(options = {}) {
  const slips = buildSlips(1);
  const app = await startApp({ slips, ...options });
  await app.setOnline(false);
  await app.sign(slips);
  return { app, slips };
}

describe('signIn', () => {
  it('opens the authorization page with a PKCE challenge, then asks for a company', async () => {
    const app = await startApp({ session: 'fresh' });
    expect(await app.actions.signIn()).toBe('signedIn');
    const { searchParams } = new URL(app.device.authBrowser.openedUrls[0]);
    expect(searchParams.get('code_challenge')).toBe('c'.repeat(43));
    expect(app.getSession().status).toBe('choosingCompany');
  });

  it.each([
    ['cancel', 'cancelled'],
    ['deny', 'refused'],
  ])('stays signed out when the user chooses to %s', async (decision, expectedResult) => {
    const app = await startApp({ session: 'fresh' });
    app.device.authBrowser.decision = decision;
    expect(await app.actions.signIn()).toBe(expectedResult);
    expect(app.getSession().status).toBe('signedOut');
  });

  it('does not exchange a code that comes with another state', async () => {
    const app = await startApp({ session: 'fresh' });
    app.device.authBrowser.openAuthSession = async () => 'paraphe://auth?code=x&state=other';
    await expect(app.actions.signIn()).rejects.toMatchObject({ code: 'INVALID_GRANT' });
    expect(app.api.getCallCount('exchangeCode')).toBe(0);
  });

  it('keeps tokens out of ordinary storage', async () => {
    const app = await startApp();
    expect([...app.device.storage.entries.values()].join()).not.toMatch(/access-|refresh-/);
  });
});

describe('token refresh', () => {
  it('is shared by concurrent requests', async () => {
    const { app } = await startWithQueuedBatch();
    app.api.expireAccessTokens();
    await app.setOnline(true);
    expect(app.api.getCallCount('refreshSession')).toBe(1);
    expect(app.getStatuses()).toEqual(['sent']);
  });

  it.each(['offline', 'timeout', 'lostReply', 'INTERNAL_ERROR'])(
    'keeps the session when it fails with %s',
    async (fault) => {
      const { app } = await startWithQueuedBatch();
      app.api.expireAccessTokens();
      app.api.failNext('refreshSession', fault);
      await app.setOnline(true);
      await advanceTime(30_000);
      expect(app.getSession().status).toBe('ready');
      expect(app.getStatuses()).toEqual(['sent']);
    },
  );

  it('keeps the stored load and its PDF readable after a refusal, and after a restart', async () => {
    const slip = buildOnBoardSlip();
    const app = await startApp({ slips: [slip] });
    app.api.revokeSessions();
    await app.refresh();
    await app.restart();
    expect(app.getSession().status).toBe('expired');
    await app.actions.openSlipPdf(slip.id);
    expect(app.device.documents.openedPaths).toHaveLength(1);
  });

  it('keeps the queue after a refusal, and sends it after the next sign-in', async () => {
    const { app } = await startWithQueuedBatch();
    app.api.revokeSessions();
    await app.setOnline(true);
    expect(app.getQueue().batches).toMatchObject([{ state: 'queued', attemptCount: 0 }]);
    await app.actions.signIn();
    await advanceTime();
    expect(app.getStatuses()).toEqual(['sent']);
  });
});

describe('signOut', () => {
  it('removes the tokens and ends the session on the server', async () => {
    const app = await startApp();
    await app.actions.signOut();
    expect(app.device.secureStorage.entries.size).toBe(0);
    expect(app.api.getCallCount('revokeSession')).toBe(1);
    expect(app.live.subscriptions.size).toBe(0);
  });

  it('works when the tokens cannot be decrypted', async () => {
    const app = await startApp();
    app.device.secureStorage.readError = new Error('Could not decrypt the value');
    await app.actions.signOut();
    expect(app.getSession().status).toBe('signedOut');
    expect(app.device.secureStorage.entries.size).toBe(0);
  });

  it('sends a kept batch only as its owner', async () => {
    const { app, slips } = await startWithQueuedBatch();
    await app.actions.signOut();
    await app.setOnline(true);
    await signInAs(app, OTHER_DRIVER);
    await advanceTime(10 * 60_000);
    expect(app.api.receivedBatches).toEqual([]);
    expect(app.getSlip(slips[0]).placement).toBe('toCollect');

    await app.actions.signOut();
    await signInAs(app, DRIVER);
    expect(app.api.receivedBatches).toMatchObject([{ userId: DRIVER.id }]);
  });

  it('shows other users only the count and age of the kept batches', async () => {
    const { app } = await startWithQueuedBatch();
    const [{ signedAt }] = app.getBatches();
    const countFor = (user) => countOtherUsersBatches(app.device.storage, 'prod', user.id);
    expect(await countFor(OTHER_DRIVER)).toEqual({ count: 1, oldestSignedAt: signedAt });
    expect(await countFor(DRIVER)).toEqual({ count: 0, oldestSignedAt: null });
  });
});

describe('selectCompany', () => {
  it("still sends the first company's batch, and keeps it off the other's route", async () => {
    const companies = [buildCompany(), buildCompany({ orgId: '89876543200019' })];
    const { app } = await startWithQueuedBatch({ companies });
    await app.actions.selectCompany(companies[1]);
    expect(app.getView().slipsById.size).toBe(0);
    await app.setOnline(true);
    expect(app.api.receivedBatches).toMatchObject([{ company: companies[0].orgId }]);
  });
});

describe('switchEnvironment', () => {
  it("is refused while the user's own queue is not empty", async () => {
    const { app } = await startWithQueuedBatch();
    expect(await app.actions.switchEnvironment('sandbox')).toBe('queueNotEmpty');
    expect(app.getSession().env).toBe('prod');
  });

  it("is allowed with another user's batch on the phone", async () => {
    const { app } = await startWithQueuedBatch();
    await app.actions.signOut();
    expect(await app.actions.switchEnvironment('sandbox')).toBe('switched');
  });

  it('keeps a sandbox pickup out of production', async () => {
    const slips = buildSlips(1);
    const app = await startApp({ slips, sandboxSlips: slips });
    await app.actions.switchEnvironment('sandbox');
    await signInAs(app, DRIVER);
    await app.sign(slips);
    await app.actions.switchEnvironment('prod');
    await advanceTime();
    expect(app.api.getSlip(slips[0].id, 'sandbox').status).toBe('SENT');
    expect(app.getSlip(slips[0]).status).toBe('SEALED');
    expect(app.getBatches()).toEqual([]);
  });
});
