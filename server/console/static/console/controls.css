.button,
.icon-button {
  --accent: var(--primary);
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  outline-offset: 2px;
}

.button {
  padding: 0 20px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  white-space: nowrap;
}

.icon-button {
  padding: 0;
  border: 0;
  border-radius: 11px;
  background: none;
  color: var(--text-muted);
}

.button:hover,
.account .icon-button:hover {
  background: var(--surface-raised);
}

.button.danger {
  --accent: var(--danger);
  border-color: color-mix(in srgb, var(--danger) 55%, transparent);
  color: var(--danger);
}

.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-primary);
}

.button.primary:hover {
  filter: brightness(0.92);
}

.button:active {
  scale: 0.97;
}

.button:disabled {
  opacity: 0.6;
  cursor: progress;
}

input,
select,
textarea {
  min-width: 0;
  max-width: 100%;
  min-height: 44px;
  padding: 9px 14px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

select {
  padding-right: 36px;
  appearance: none;
  background: var(--surface) url("chevron.svg") no-repeat right 12px center / 16px;
  text-overflow: ellipsis;
}

textarea {
  resize: vertical;
}

input::placeholder {
  color: var(--text-muted);
}

input:disabled {
  border-color: var(--border);
  background: var(--surface-raised);
  color: var(--text-muted);
}

input[type="file"] {
  padding: 12px;
  border-style: dashed;
  color: var(--text-muted);
}

::file-selector-button {
  margin-right: 12px;
  padding: 8px 16px;
  border: 0;
  border-radius: 22px;
  background: var(--surface-raised);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

[aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
  gap: 16px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

.errorlist {
  color: var(--danger);
  font-size: 0.875rem;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.toolbar select {
  max-width: 14rem;
}

.search {
  position: relative;
  flex: 1 1 21rem;
}

.search button {
  position: absolute;
}

.search input {
  width: 100%;
  padding-left: 42px;
}

.tabs {
  display: flex;
  flex: 1 0 100%;
  flex-wrap: wrap;
  gap: 4px;
}

.tabs a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 18px;
  border-radius: 22px;
  color: var(--text-muted);
  font-weight: 600;
  white-space: nowrap;
}

.tabs a:hover {
  background: var(--surface);
  color: var(--text);
}

.tabs a[aria-current] {
  background: var(--text);
  color: var(--background);
}
