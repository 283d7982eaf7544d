/* global PAGE_SCRIPT, PAGE_STYLE -- defined by functions/bundler.mjs */
import { createHash } from 'node:crypto';
import escape from 'lodash/escape';
import mapValues from 'lodash/mapValues';
import iconSvg from '../../../assets/icon.svg';
import { joinLabels } from '../../../i18n/joinLabels';
import { COLORS } from '../../../theme';
import {
  buildPageView,
  createTimeInserter,
  RELOAD_INTERVAL_SEC,
} from './pageView';

const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(iconSvg)}`;

const declareColors = colors =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

const STYLE = [
  `:root{${declareColors(COLORS.light)}}`,
  `@media(prefers-color-scheme:dark){:root{${declareColors(COLORS.dark)}}}`,
  PAGE_STYLE,
].join('');

const toHashSource = text =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${toHashSource(PAGE_SCRIPT)}`,
  `style-src ${toHashSource(STYLE)}`,
  'img-src data:',
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const REFRESH_TAG = `<meta http-equiv="refresh" content="${RELOAD_INTERVAL_SEC}">`;

// A name containing "</script>" would otherwise end the element.
const serializeForScript = data =>
  JSON.stringify(data).replaceAll('<', '\\u003c');

const renderDocument = ({ t, language, title, head, bodyClass, body }) =>
  `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" content="${COLORS.light.header}">
<title>${escape(joinLabels(title, t('appName')))}</title>
<link rel="icon" href="${LOGO_URL}">
<style>${STYLE}</style>
${head}
</head>
<body class="${bodyClass}">
<header><img src="${LOGO_URL}" alt="">${escape(t('appName'))}</header>
${body}
</body>
</html>`;

/** The server does not know the viewer's time zone, so times read in UTC until the script runs. */
export const renderSessionPage = ({ t, language, pageData }) => {
  const { locale, serverTime, texts } = pageData;
  const insertTime = createTimeInserter(locale, {
    timeZone: 'UTC',
    timeZoneName: 'short',
  });
  const view = buildPageView(pageData, serverTime, insertTime);
  const html = mapValues(view.textsById, text => escape(text));
  const updatedText = insertTime(texts.updated, serverTime, serverTime);
  return renderDocument({
    t,
    language,
    title: view.textsById.appliance,
    head: `<noscript>${REFRESH_TAG}</noscript>`,
    bodyClass: view.status,
    body: `<main>
<p id="stale" role="alert"></p>
<h1 id="appliance" dir="auto">${html.appliance}</h1>
<p id="program" dir="auto">${html.program}</p>
<div class="dial">
<svg viewBox="0 0 100 100" aria-hidden="true">
<circle cx="50" cy="50" r="46.5"/>
<circle id="arc" cx="50" cy="50" r="46.5" pathLength="1" stroke-dasharray="1 2" stroke-dashoffset="${1 - view.progress}"/>
</svg>
<div><p id="timer" role="timer">${html.timer}</p><p id="caption">${html.caption}</p></div>
</div>
<div class="summary"><p id="status" role="status">${html.status}</p><p id="finish">${html.finish}</p></div>
</main>
<footer><p id="updated">${escape(updatedText)}</p><p>${escape(t('page.estimate'))}</p></footer>
<script id="data" type="application/json">${serializeForScript(pageData)}</script>
<script>${PAGE_SCRIPT}</script>`,
  });
};

/** notice is 'notShared' or 'failed'. The second page tries again by itself. */
export const renderNoticePage = ({ t, language, notice }) => {
  const title = t(`page.${notice}.title`);
  return renderDocument({
    t,
    language,
    title,
    head: notice === 'failed' ? REFRESH_TAG : '',
    bodyClass: notice,
    body: `<main>
<img class="illustration" src="${LOGO_URL}" alt="">
<h1>${escape(title)}</h1>
<p class="message">${escape(t(`page.${notice}.message`))}</p>
</main>`,
  });
};
