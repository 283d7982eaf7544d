import { signOut } from '../../../services/accountService';
import {
  deleteAppliance,
  saveAppliance,
} from '../../../services/applianceService';
import { deleteHousehold } from '../../../services/householdService';
import {
  deleteSession,
  finishSession,
  pauseSession,
} from '../../../services/sessionService';
import {
  copyLink,
  createLink,
  openShareSheet,
  revokeLink,
  revokeLocalLinks,
} from '../../../services/shareService';
import { undoLastAction } from '../../../services/undoService';
import { selectActiveSession, selectAppliance } from '../../../store/selectors';
import {
  selectLink,
  selectLinkStatus,
  selectLocalLinkCount,
} from '../../../store/shareSelectors';
import { fetchLinkContent, readDocument } from '../support/scenarios';
import {
  setUpHousehold,
  setUpLocalHousehold,
  setUpOwner,
  shareAsOwner,
  startWasher,
  waitUntil,
  waitUntilSynced,
} from '../sync/support/clients';

let owner, member, householdId, sessionId;

const getLink = (client = owner) => client.select(selectLink, sessionId);
const getLinkStatus = (client = owner) =>
  client.select(selectLinkStatus, client.getSession(sessionId));

const startTimer = () => {
  startWasher(owner);
  sessionId = owner.select(selectActiveSession, 'washer').id;
};

/** Resolves to the URL of the link of a session that has just been started. */
const startAndShare = async () => {
  startTimer();
  await owner.dispatch(createLink(sessionId));
  return getLink().url;
};

/** Resolves to the page's content, or null, once isExpected accepts it. */
const waitForPage = async (url, isExpected) => {
  await waitUntil(async () => isExpected(await fetchLinkContent(url)));
  return fetchLinkContent(url);
};

const waitForPageStatus = (url, status) =>
  waitForPage(url, content => content?.status === status);
const waitForRevocation = url => waitForPage(url, content => content === null);

describe.each([
  ['local', setUpLocalHousehold],
  ['shared', setUpOwner],
])('in a %s household', (kind, setUp) => {
  let url;

  beforeEach(async () => {
    ({ owner, householdId } = await setUp());
    url = await startAndShare();
  });

  test('a pause made offline reaches the page after a relaunch', async () => {
    owner.goOffline();
    owner.dispatch(pauseSession(sessionId));
    await owner.relaunch();

    owner.goOnline();

    expect(await waitForPageStatus(url, 'paused')).toMatchObject({
      pausedAt: owner.getSession(sessionId).pausedAt,
    });
  });

  test('a completion reaches the page after the session has been archived', async () => {
    owner.goOffline();
    owner.dispatch(finishSession(sessionId));
    owner.endUndoPeriod();
    await owner.platform.device.setForeground(false);
    await owner.runtime.flush();

    owner.goOnline();

    expect(await waitForPageStatus(url, 'completed')).not.toBeNull();
  });

  test('a new appliance name reaches the page', async () => {
    await owner.runtime.flush();
    const appliance = owner.select(selectAppliance, 'washer');

    owner.dispatch(saveAppliance({ ...appliance, name: 'Basement' }));

    expect(
      await waitForPage(url, content => content.applianceName !== 'Washer'),
    ).toMatchObject({ applianceName: 'Basement' });
  });

  test('a revocation made offline is pending until it is sent, across a relaunch', async () => {
    owner.goOffline();
    owner.dispatch(revokeLink(owner.getSession(sessionId)));
    await owner.relaunch();
    expect(getLinkStatus()).toBe('revoking');
    expect(await fetchLinkContent(url)).not.toBeNull();

    owner.goOnline();

    await waitUntil(() => getLinkStatus() === 'none');
    expect(await fetchLinkContent(url)).toBeNull();
  });

  test('deleting the appliance revokes the link', async () => {
    owner.dispatch(deleteAppliance('washer'));

    expect(await waitForRevocation(url)).toBeNull();
  });

  test('deleting the history row revokes the link', async () => {
    owner.dispatch(finishSession(sessionId));
    owner.dispatch(deleteSession(owner.getSession(sessionId)));
    owner.endUndoPeriod();

    expect(await waitForRevocation(url)).toBeNull();
  });
});

describe('a local session', () => {
  beforeEach(async () => {
    ({ owner, householdId } = await setUpLocalHousehold());
  });

  test('is shared without uploading its household', async () => {
    await startAndShare();

    expect(await readDocument(`households/${householdId}`)).toBeUndefined();
  });

  test('hands its link to the share sheet and the clipboard', async () => {
    const url = await startAndShare();

    await owner.dispatch(openShareSheet(sessionId));
    owner.dispatch(copyLink(sessionId));

    expect(owner.platform.device).toMatchObject({
      sharedMessages: [`See when Washer is done: ${url}`],
      clipboardText: url,
    });
  });

  test('gets no link while offline', async () => {
    owner.goOffline();

    await expect(startAndShare()).rejects.toMatchObject({
      code: 'unavailable',
    });
    expect(getLinkStatus()).toBe('none');
  });

  test('shows a pause made while the link was being created', async () => {
    startTimer();
    const request = owner.dispatch(createLink(sessionId));

    owner.dispatch(pauseSession(sessionId));
    await request;

    expect(await waitForPageStatus(getLink().url, 'paused')).not.toBeNull();
  });

  test('has an outdated link after a change made offline', async () => {
    await startAndShare();
    owner.goOffline();

    owner.dispatch(pauseSession(sessionId));

    expect(getLinkStatus()).toBe('outdated');
  });

  test('runs again on the page after Undo', async () => {
    const url = await startAndShare();
    owner.dispatch(finishSession(sessionId));
    owner.dispatch(undoLastAction());

    await owner.runtime.flush();

    expect(await waitForPageStatus(url, 'running')).not.toBeNull();
  });

  test('loses its link with its household', async () => {
    const url = await startAndShare();

    owner.dispatch(deleteHousehold(householdId));

    expect(await waitForRevocation(url)).toBeNull();
  });

  test('keeps its link when the household is shared later', async () => {
    const url = await startAndShare();
    await shareAsOwner(owner, householdId);
    await waitUntil(() => getLink().isServerManaged);

    owner.dispatch(pauseSession(sessionId));

    expect(await waitForPageStatus(url, 'paused')).not.toBeNull();
  });

  test('has its link revoked by revokeLocalLinks', async () => {
    const url = await startAndShare();

    expect(await owner.dispatch(revokeLocalLinks())).toBe(true);
    expect(await fetchLinkContent(url)).toBeNull();
  });

  test('makes revokeLocalLinks report failure while offline', async () => {
    await startAndShare();
    owner.goOffline();

    expect(await owner.dispatch(revokeLocalLinks())).toBe(false);
  });

  test('leaves no link on the device after sign-out', async () => {
    await startAndShare();

    await owner.dispatch(signOut());

    expect(owner.select(selectLocalLinkCount)).toBe(0);
    expect(getLinkStatus()).toBe('none');
  });
});

describe('another member', () => {
  let url;

  beforeEach(async () => {
    ({ owner, member, householdId } = await setUpHousehold());
    url = await startAndShare();
    await waitUntilSynced(householdId, owner);
    await waitUntil(() => member.getSession(sessionId)?.shareId);
    await waitUntil(() => getLink().isServerManaged);
  });

  test('sees that the link is live and gets the same URL', async () => {
    expect(getLinkStatus(member)).toBe('live');

    await member.dispatch(createLink(sessionId));

    expect(getLink(member).url).toBe(url);
  });

  test('revokes the link for everyone', async () => {
    member.dispatch(revokeLink(member.getSession(sessionId)));

    await waitUntil(() => getLinkStatus(owner) === 'none');
    expect(await fetchLinkContent(url)).toBeNull();
  });

  test('keeps the link when its creator signs out', async () => {
    await owner.dispatch(revokeLocalLinks());
    await owner.dispatch(signOut());

    expect(await fetchLinkContent(url)).not.toBeNull();
  });
});
