import { gzipSync } from 'node:zlib';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { findBestLanguage, findLocale } from '../../../i18n/languages';
import { isShareLinkLive, shareIdSchema } from '../../../models/shareLink';
import { shareLinks } from '../documents';
import { getTranslator } from '../translation';
import { buildPageData } from './pageData';
import {
  CONTENT_SECURITY_POLICY,
  renderNoticePage,
  renderSessionPage,
} from './pageHtml';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
  Vary: 'Accept, Accept-Encoding, Accept-Language',
};

// Intl throws on a malformed tag, and Accept-Language can hold anything.
const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i;

/** Resolves to the link whose id ends `path`, or undefined. */
const fetchLink = async path => {
  const shareId = path.split('/').findLast(Boolean);
  return v.is(shareIdSchema, shareId)
    ? (await shareLinks.doc(shareId).get()).data()
    : undefined;
};

const buildResponse = async request => {
  const languageTags = request
    .acceptsLanguages()
    .filter(tag => LANGUAGE_TAG_PATTERN.test(tag));
  const language = findBestLanguage(languageTags);
  const t = await getTranslator(language);
  const buildNotice = (status, notice) => ({
    status,
    type: 'html',
    body: renderNoticePage({ t, language, notice }),
  });

  try {
    const link = await fetchLink(request.path);
    const nowMs = Date.now();
    if (!isShareLinkLive(link, nowMs)) {
      return buildNotice(404, 'notShared');
    }
    const locale = findLocale(language, languageTags);
    const pageData = buildPageData({ link, t, locale, nowMs });
    const type = request.accepts(['html', 'json']) || 'html';
    const body =
      type === 'json'
        ? JSON.stringify(pageData)
        : renderSessionPage({ t, language, pageData });
    return { status: 200, type, body };
  } catch (error) {
    logger.error(error);
    return buildNotice(503, 'failed');
  }
};

export const sessionPage = onRequest(
  { cors: false, invoker: 'public' },
  async (request, response) => {
    response.set(RESPONSE_HEADERS);
    if (!['GET', 'HEAD'].includes(request.method)) {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const { status, type, body } = await buildResponse(request);
    response.status(status).type(type);
    // Cloud Functions does not compress responses.
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(gzipSync(body));
    } else {
      response.send(body);
    }
  },
);
