/* The color variables come from theme/index.js. */

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 'DM Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-align: center;
}

p:empty {
  display: none;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 0 0 20px 20px;
  background: var(--header);
  color: var(--onHeader);
  font-size: 1.125rem;
  font-weight: 700;
}

header img {
  width: 40px;
  height: 40px;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 100%;
  max-width: 28rem;
  margin: 0 auto;
  padding: 24px 16px;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.3;
}

#program,
#caption,
.message {
  color: var(--textSecondary);
  font-size: 1.0625rem;
}

.dial {
  display: grid;
  align-items: center;
  width: min(100%, 19rem);
  margin: 24px 0;
}

.dial > * {
  grid-area: 1 / 1;
}

.dial svg {
  fill: none;
  stroke: var(--progressTrack);
  stroke-width: 6;
  transform: rotate(-90deg);
}

.dial div {
  padding: 0 10%;
}

#arc {
  stroke: var(--accent, var(--primary));
  stroke-linecap: round;
}

#arc[stroke-dashoffset='1'] {
  display: none;
}

#timer {
  font-size: var(--timerSize, min(3.25rem, 15vw));
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.2;
}

.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px 16px;
  width: 100%;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  font-weight: 700;
}

#status {
  padding: 4px 14px;
  border-radius: 999px;
  background: var(--statusSurface, var(--runningSurface));
  color: var(--statusText, var(--primary));
}

#finish {
  font-size: 1.125rem;
}

#stale {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--warningSurface);
  color: var(--warningText);
}

.paused,
.cancelled {
  --accent: var(--textSecondary);
  --statusSurface: var(--surfaceRaised);
  --statusText: var(--text);
}

.awaitingConfirm {
  --accent: var(--warningFill);
  --statusSurface: var(--warningSurface);
  --statusText: var(--warningText);
}

.awaitingConfirm,
.completed,
.cancelled {
  --timerSize: min(2.25rem, 10vw);
}

.illustration {
  width: 168px;
  height: 168px;
  margin-bottom: 24px;
  padding: 28px;
  border-radius: 999px;
  background: var(--runningSurface);
}

.message {
  margin-top: 8px;
}

footer {
  padding: 0 16px 24px;
  color: var(--textSecondary);
  font-size: 0.8125rem;
}
