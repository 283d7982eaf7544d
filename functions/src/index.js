// First, because a function reads the global options when it is defined.
import './globalOptions';

export { deleteAccount, setDisplayName } from './account';
export { deleteExpiredDocuments } from './cleanup';
export {
  deleteHousehold,
  getMembershipStatus,
  leaveHousehold,
  removeMember,
  shareHousehold,
} from './households';
export {
  createInvite,
  getInvite,
  joinHousehold,
  revokeInvite,
} from './invites';
export { createShare, revokeShare, updateShare } from './links/callables';
export { sessionPage } from './page/sessionPage';
export { confirmSession, deleteSession } from './sessions';
export { issueToken, requestSignInCode } from './signIn';
export { onApplianceWritten, onSessionWritten } from './triggers';
