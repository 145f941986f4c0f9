body {
  display: flex;
  min-height: 100dvh;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  max-width: 96rem;
  padding: 28px 32px 48px;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 1;
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 10px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 8fr) minmax(0, 5fr);
  align-items: start;
  gap: 16px;
}

.columns.figures {
  align-items: stretch;
}

.narrow {
  max-width: 38rem;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px 24px;
  min-height: 44px;
}

.page-header .overline {
  min-height: 28px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 20px;
  width: 14.5rem;
  height: 100dvh;
  padding: 28px 12px 12px;
  overflow-y: auto;
}

/* Extends the sidebar's surface to the full height of a long page. */
body:has(.sidebar) {
  background: linear-gradient(
    to right,
    var(--surface) 14.5rem,
    var(--border) 14.5rem calc(14.5rem + 1px),
    var(--background) 0
  );
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 10px;
  color: inherit;
  font-size: 1.1875rem;
  font-weight: 600;
  line-height: 1.15;
}

.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 11px;
  color: var(--text-muted);
  font-weight: 600;
  white-space: nowrap;
}

.sidebar nav a:hover {
  background: var(--surface-raised);
  color: var(--text);
}

.sidebar nav a[aria-current] {
  background: color-mix(in srgb, var(--primary) 10%, var(--surface));
  color: var(--primary);
}

.account {
  display: flex;
  flex-wrap: wrap;
  border-top: 1px solid var(--border);
}

.account p {
  width: 100%;
  padding: 12px 12px 4px;
  font-size: 0.875rem;
}

.sign-in {
  align-items: center;
  justify-content: center;
  max-width: none;
  background: radial-gradient(
    circle at 50% 30%,
    color-mix(in srgb, var(--primary) 16%, transparent),
    transparent 36rem
  );
}

.sign-in .card {
  width: min(100%, 26rem);
  padding: 32px;
  border-radius: 24px;
}

@media (width < 70rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 48rem) {
  body:has(.sidebar) {
    flex-direction: column;
    background: var(--background);
  }

  main {
    padding: 16px 16px 32px;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 8px;
    width: auto;
    height: auto;
    padding: 12px 6px 8px;
    border-bottom: 1px solid var(--border);
    background: var(--surface);
  }

  .sidebar nav {
    flex: 1 0 100%;
    flex-flow: row wrap;
    order: 1;
  }

  .sidebar nav a {
    gap: 6px;
    padding: 0 10px;
    font-size: 0.875rem;
  }

  .account {
    border: 0;
  }

  .account p {
    display: none;
  }
}
