import pick from 'lodash/pick';
import { createFormatters } from '../../../i18n/formatters';
import { ACTIVE_STATUSES, TERMINAL_STATUSES } from '../../../models/session';
import { shareContentFields } from '../../../models/shareLink';
import { TIME_PLACEHOLDER } from './pageView';

const STATUSES = [...ACTIVE_STATUSES, ...TERMINAL_STATUSES];

/** Holds the text of every state, since the browser reaches the finish without the server. */
const buildTexts = ({ plannedSec }, t, locale) => {
  const { formatDuration } = createFormatters({ t, locale });
  const translateWithTime = key => t(key, { time: TIME_PLACEHOLDER });
  return {
    status: Object.fromEntries(
      STATUSES.map(status => [status, t(`status.${status}`)]),
    ),
    headline: {
      awaitingConfirm: t('session.finished'),
      completed: t('session.finished'),
      cancelled: t('status.cancelled'),
    },
    caption:
      plannedSec === null
        ? t('page.elapsed')
        : t('session.leftOf', { duration: formatDuration(plannedSec) }),
    finish: {
      running: translateWithTime('session.ends'),
      awaitingConfirm: translateWithTime('page.finishedAt'),
      completed: translateWithTime('page.finishedAt'),
      cancelled: translateWithTime('page.endedAt'),
    },
    updated: translateWithTime('page.updated'),
    stale: translateWithTime('page.stale'),
  };
};

/** Returns all that the browser receives of a link, on the first load and on each reload. */
export const buildPageData = ({ link, t, locale, nowMs }) => ({
  content: pick(link, Object.keys(shareContentFields)),
  texts: buildTexts(link, t, locale),
  locale,
  serverTime: nowMs,
});
