import { useSelector } from 'react-redux';
import { useClockValue } from './useClockValue';
import { getShareExpiry } from '../models/shareLink';
import { selectLinkStatus } from '../store/shareSelectors';

/** Returns the result of selectLinkStatus, or 'expired' once the session is too old to have a link. */
export const useLinkStatus = session => {
  const status = useSelector(state => selectLinkStatus(state, session));
  const isExpired = useClockValue(
    nowMs => nowMs >= getShareExpiry(session, nowMs),
  );
  return isExpired ? 'expired' : status;
};
