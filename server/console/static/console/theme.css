@font-face {
  font-family: "Exo 2";
  src: url("../common/exo2-regular.ttf");
  font-display: swap;
}

@font-face {
  font-family: "Exo 2";
  src: url("../common/exo2-semibold.ttf");
  font-weight: 600;
  font-display: swap;
}

:root {
  color-scheme: dark light;
  --background: light-dark(#f0f4f8, #050510);
  --surface: light-dark(#ffffff, #0c0c1e);
  --surface-raised: light-dark(#ebf0f6, #15152e);
  --border: light-dark(#d9e0ea, #202044);
  --input-border: light-dark(#7f8a9c, #5c6484);
  --text: light-dark(#10141c, #f0f4ff);
  --text-muted: light-dark(#556072, #98a2b8);
  --primary: light-dark(#047857, #00ff88);
  --on-primary: light-dark(#ffffff, #03130a);
  --info: light-dark(#0369a1, #00e5ff);
  --warning: light-dark(#a14a06, #ffb300);
  --danger: light-dark(#c62020, #ff6b6b);
  --map-land: light-dark(#e6ebf0, #0a0c1b);
  --map-park: light-dark(#cde8d2, #0b2020);
  --map-water: light-dark(#b5d6f2, #0b2240);
  --map-minor-road: light-dark(#f8fafc, #1b2040);
  --map-major-road: light-dark(#ffffff, #2b3260);
  --hero: linear-gradient(120deg, #052e16, #0a4a2a, #06393a);
  --hero-idle: linear-gradient(120deg, #0a1f3a, #0f2855, #14124a);
  --on-hero: #ffffff;
  --on-hero-muted: #c3dcd9;
}

/* Django's theme.js sets data-theme. */
:root[data-theme="light"] {
  color-scheme: light;
}

:root[data-theme="dark"] {
  color-scheme: dark;
}

.tone-primary,
.success {
  --tone: var(--primary);
}

.tone-info,
.info {
  --tone: var(--info);
}

.tone-warning,
.warning {
  --tone: var(--warning);
}

.tone-danger,
.error {
  --tone: var(--danger);
}

.tone-neutral {
  --tone: var(--text-muted);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 "Exo 2",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
b,
strong,
th {
  font-weight: 600;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.25;
}

h2 {
  font-size: 1.0625rem;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

a {
  color: var(--info);
  text-decoration: none;
}

a:hover:not([class], nav a, .hero a, th a) {
  text-decoration: underline;
}

small {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.muted {
  color: var(--text-muted);
}

.nowrap {
  white-space: nowrap;
}

.overline {
  display: flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.code {
  font:
    0.8125rem/1.65 ui-monospace,
    monospace;
}

.icon,
.map use {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
}
