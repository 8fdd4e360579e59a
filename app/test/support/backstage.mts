// The real server among its stand-ins, for a jest test to start. `/backstage` shows what they saw.
import { startMailbox } from '@eqt/server/testing/mailbox';
import { startTestServer, testClock } from '@eqt/server/testing/server';
import { startAppleStandIn } from '@eqt/utils/apple/standIn';
import { approve, connect } from '@eqt/utils/strava/drive';
import { startStravaStandIn } from '@eqt/utils/strava/standIn';
import { clientFor } from '@eqt/server/testing/client';
import { Router } from 'express';

const clock = { ...testClock(), now: Date.now };
const mailbox = await startMailbox();
const apple = await startAppleStandIn(clock);
const strava = await startStravaStandIn(clock);
const onStrava = strava.athlete(8001);

const calls = {
  mails: ({ to }) => mailbox.mailsTo(to),
  appleCredential: async ({ sub, nonce }) => ({
    identityToken: await apple.identityToken({ sub, nonce }),
    authorizationCode: apple.authorizationCode(sub),
  }),
  connectStrava: ({ token }) =>
    connect(
      clientFor(() => server.url, token),
      strava,
      { athlete: onStrava },
    ),
  /** Gives the link that Strava's consent page leads back to. */
  approveOnStrava: async ({ url }) => ({ link: await approve(url, strava) }),
  /** Fills the stand-in's first athlete with runs, and has them withdraw access during the import. */
  withdrawMidImport({ runs }) {
    for (let n = 1; n <= runs; n++)
      strava
        .athlete()
        .upload({ start: Date.now() - n * 7_200_000, name: `Run ${n}` });
    strava.interruptListing(2, () => strava.athlete().withdrawAccess());
    return {};
  },
  grants: () => ({ apple: apple.grants.size, strava: onStrava.grants.length }),
};

const server = await startTestServer({
  clock,
  env: { ...apple.env, ...strava.env, SMTP_URL: mailbox.url },
  router: Router().post('/backstage/:name', async (request, response) => {
    response.json(await calls[request.params.name](request.body));
  }),
});
process.send(server.url);
process.once('disconnect', () => server.close().finally(() => process.exit()));
