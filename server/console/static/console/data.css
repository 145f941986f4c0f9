.table {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  min-width: 6.5rem;
  max-width: 26rem;
  padding: 11px 10px;
  text-align: left;
}

tr > :first-child {
  min-width: 14.5rem;
  padding-left: 20px;
}

tr > :last-child {
  padding-right: 20px;
  text-align: right;
}

thead th {
  color: var(--text-muted);
  font-size: 0.75rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
  white-space: nowrap;
}

.table:first-child thead th {
  padding-block: 15px;
}

th a {
  display: block;
  color: inherit;
}

th[aria-sort] a::after {
  display: inline-block;
  width: 12px;
  height: 12px;
  margin-left: 4px;
  background: url("chevron.svg");
  vertical-align: -2px;
  content: "";
}

th[aria-sort="ascending"] a::after {
  rotate: 180deg;
}

tbody tr {
  border-top: 1px solid var(--border);
}

tbody tr:hover {
  background: color-mix(in srgb, var(--surface-raised) 60%, var(--surface));
}

tbody th a:hover {
  color: var(--info);
}

.field-format_request_time,
.field-format_creation,
.field-format_earnings,
.field-render_energy {
  white-space: nowrap;
}

dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
}

dt,
dd {
  padding: 9px 0;
  border-top: 1px solid var(--border);
}

dt {
  padding-right: 24px;
  color: var(--text-muted);
}

dd {
  text-align: right;
}

dt:first-of-type,
dd:first-of-type {
  border: 0;
}

.gauge {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}

.gauge progress {
  width: 56px;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  appearance: none;
  background: var(--border);
}

.gauge progress::-webkit-progress-bar {
  background: none;
}

.gauge progress::-webkit-progress-value {
  background: var(--tone);
}

.gauge progress::-moz-progress-bar {
  background: var(--tone);
}

.timeline li {
  position: relative;
  padding: 0 0 14px 24px;
}

.timeline li:last-child {
  padding-bottom: 0;
}

.timeline li::before {
  position: absolute;
  top: 6px;
  left: 0;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--tone, var(--primary));
  content: "";
}

.timeline li:not(:last-child)::after {
  position: absolute;
  inset: 20px auto -2px 4px;
  width: 2px;
  background: var(--border);
  content: "";
}

.map svg {
  display: block;
  background: var(--map-land);
  fill-rule: evenodd;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map figcaption {
  padding: 12px 20px;
}

.map use {
  color: var(--on-primary);
}

.map-park {
  fill: var(--map-park);
}

.map-water {
  fill: var(--map-water);
}

.map-minor {
  fill: none;
  stroke: var(--map-minor-road);
  stroke-width: 2.5;
}

.map-major {
  fill: none;
  stroke: var(--map-major-road);
  stroke-width: 5;
}

.map-zone {
  fill: var(--primary);
  fill-opacity: 0.12;
  stroke: var(--primary);
  stroke-width: 3;
}

.map-vehicle {
  fill: var(--primary);
}

.map-van {
  fill: var(--info);
}

.summary thead th:first-child {
  width: 36%;
}

.summary thead th:nth-child(2) {
  width: 22%;
}

.summary thead th:last-child {
  width: 20%;
}

@media (width < 48rem) {
  tr > :first-child {
    min-width: 11rem;
  }

  .summary thead {
    display: none;
  }

  .summary tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 4px 12px;
    padding: 11px 20px;
  }

  .summary tr > * {
    min-width: 0;
    padding: 0;
  }

  .summary tr > :nth-child(even) {
    text-align: right;
  }
}
