.card {
  padding: 18px 20px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.card:not(.stack) > h2 {
  margin-bottom: 10px;
}

.card.flush {
  padding: 0;
  overflow: hidden;
}

.card.flush > h2 {
  padding: 18px 20px 0;
}

.card-note {
  padding: 0 20px 18px;
  color: var(--text-muted);
}

.card-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 52px;
  padding: 8px 20px;
  border-top: 1px solid var(--border);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 11px 20px;
  border-top: 1px solid var(--border);
  color: inherit;
}

.row:hover,
a.card:hover {
  background: color-mix(in srgb, var(--surface-raised) 60%, var(--surface));
}

.row > span {
  flex: none;
}

.pill,
.tile,
.notice {
  background: color-mix(in srgb, var(--tone) 10%, var(--surface));
}

.pill {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 3px 10px;
  border-radius: 1rem;
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.pill::before {
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentColor;
  content: "";
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 11px;
  color: var(--tone);
}

.notice {
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 45%, transparent);
  border-radius: 14px;
}

.notice strong {
  color: var(--tone);
}

.hero {
  --text-muted: var(--on-hero-muted);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px 20px;
  padding: 22px 24px;
  border-radius: 20px;
  background: var(--hero);
  color: var(--on-hero);
}

.hero.idle {
  background: var(--hero-idle);
}

.hero > * {
  flex: auto;
  color: inherit;
  outline-color: var(--on-hero);
}

.hero b {
  font-size: 2.75rem;
  line-height: 1.2;
}

.hero.compact b {
  font-size: 1.75rem;
  line-height: 1.4;
}

.counters {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
}

.counters .card {
  display: grid;
  grid-template-columns: auto 1fr;
  place-content: center start;
  align-items: center;
  gap: 8px 12px;
  color: inherit;
}

.counters b {
  font-size: 2rem;
  line-height: 1;
}

.counters small {
  grid-column: span 2;
  font-size: inherit;
}

.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.steps li {
  display: flex;
  flex: 1 1 15rem;
  align-items: center;
  gap: 12px;
  font-weight: 600;
}

.empty {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  max-width: 30rem;
  min-height: 17rem;
  margin: auto;
  padding: 24px;
  text-align: center;
}

.empty .tile {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border-radius: 16px;
  font-size: 1.25rem;
}

.empty strong {
  font-size: 1.125rem;
}

.preview[aria-busy="true"] {
  opacity: 0.6;
}
