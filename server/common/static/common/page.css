@font-face {
  font-family: "Exo 2";
  src: url("exo2-regular.ttf");
  font-display: swap;
}

@font-face {
  font-family: "Exo 2";
  src: url("exo2-semibold.ttf");
  font-weight: 600;
  font-display: swap;
}

:root {
  color-scheme: dark light;
  --background: #050510;
  --glow: #052e16;
  --surface: #0c0c1e;
  --input-border: #5c6484;
  --text: #f0f4ff;
  --text-muted: #98a2b8;
  --primary: #00ff88;
  --on-primary: #03130a;
  --danger: #ff6b6b;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #f0f4f8;
    --glow: #cdf3df;
    --surface: #ffffff;
    --input-border: #7f8a9c;
    --text: #10141c;
    --text-muted: #556072;
    --primary: #047857;
    --on-primary: #ffffff;
    --danger: #c62020;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100dvh;
  background: radial-gradient(circle at top left, var(--glow), transparent 30rem) var(--background);
  color: var(--text);
  font:
    1rem/1.45 "Exo 2",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  max-width: 28rem;
  margin: 0 auto;
  padding: max(2rem, 10vh) 1.5rem 2rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin-bottom: 2rem;
  font-size: 1.375rem;
  font-weight: 600;
}

h1 {
  margin-bottom: 0.5rem;
  font-size: 1.75rem;
  font-weight: 600;
  line-height: 1.2;
}

p {
  color: var(--text-muted);
}

p + p {
  margin-top: 1rem;
}

strong {
  color: var(--text);
  font-weight: 600;
}

.field {
  margin-top: 1.5rem;
}

.field label {
  display: block;
  margin-bottom: 0.5rem;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.field input {
  width: 100%;
  min-height: 3.375rem;
  padding: 0 1rem;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.field input[aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.hint,
.errorlist {
  margin-top: 0.5rem;
  font-size: 0.875rem;
}

.errorlist {
  padding: 0;
  color: var(--danger);
  list-style: none;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 44px;
  margin-top: 0.75rem;
}

.checkbox input {
  width: 1.25rem;
  height: 1.25rem;
  accent-color: var(--primary);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 3.5rem;
  margin-top: 1.5rem;
  border: 0;
  border-radius: 1.75rem;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1.125rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}
