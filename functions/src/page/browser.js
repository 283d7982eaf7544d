import {
  buildPageView,
  createTimeInserter,
  RELOAD_INTERVAL_SEC,
} from './pageView';

const TICK_INTERVAL_MS = 250;
const REQUEST_TIMEOUT_MS = 20000;

const getElement = id => document.getElementById(id);

let pageData = JSON.parse(getElement('data').textContent);
// The viewer's clock may be wrong, so all times are on the server's.
let clockOffsetMs = pageData.serverTime - Date.now();
let isStale = false;
let isReloading = false;

const insertTime = createTimeInserter(pageData.locale);

// Rewriting equal text would make screen readers announce it again.
const setText = (id, text) => {
  if (getElement(id).textContent !== text) {
    getElement(id).textContent = text;
  }
};

const renderPage = () => {
  const nowMs = Date.now() + clockOffsetMs;
  const { texts, serverTime } = pageData;
  const view = buildPageView(pageData, nowMs, insertTime);
  Object.entries(view.textsById).forEach(([id, text]) => setText(id, text));
  setText(
    'updated',
    isStale ? '' : insertTime(texts.updated, serverTime, nowMs),
  );
  setText('stale', isStale ? insertTime(texts.stale, serverTime, nowMs) : '');
  document.body.className = view.status;
  document.title = `${view.textsById.timer} · ${view.textsById.appliance}`;
  getElement('arc').setAttribute('stroke-dashoffset', 1 - view.progress);
};

const fetchPageData = async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(location.href, {
    headers: { Accept: 'application/json' },
    signal: controller.signal,
  });
  if (response.status === 404) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`reload failed with status ${response.status}`);
  }
  return response.json();
};

const reloadData = async () => {
  if (isReloading) {
    return;
  }
  isReloading = true;
  try {
    const nextData = await fetchPageData();
    if (nextData === null) {
      location.reload();
      return;
    }
    pageData = nextData;
    clockOffsetMs = pageData.serverTime - Date.now();
    isStale = false;
  } catch {
    isStale = true;
  } finally {
    isReloading = false;
  }
  renderPage();
};

renderPage();
setInterval(renderPage, TICK_INTERVAL_MS);
setInterval(reloadData, RELOAD_INTERVAL_SEC * 1000);
window.addEventListener('online', reloadData);
document.addEventListener('visibilitychange', () => {
  if (!document.hidden) {
    reloadData();
  }
});
