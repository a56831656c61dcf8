/* The app's colours. */
:root {
  --page: #f8f9fa;
  --card: #ffffff;
  --raised: #ececf0;
  --hairline: #e1e5e9;
  --outline: #8e8e93;
  --text: #1c1c1e;
  --muted: #636368;
  --primary: #0066cc;
  --on-primary: #ffffff;
  --tint: #f0f8ff;
  --success: #187533;
  --success-soft: #e3f7e9;
  --warning: #8f5300;
  --warning-soft: #fff2df;
  --danger: #c4211a;
  --danger-soft: #ffe9e7;
  --target: 2.75rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0e0e10;
    --card: #1c1c1e;
    --raised: #2f2f33;
    --hairline: #38383c;
    --text: #f2f2f7;
    --muted: #a6a6ad;
    --primary: #62b0ff;
    --on-primary: #04182e;
    --tint: #12283f;
    --success: #5fd981;
    --success-soft: #14301d;
    --warning: #ffb84d;
    --warning-soft: #38280e;
    --danger: #ff8a82;
    --danger-soft: #3f1a18;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 'Noto Sans JP',
    'Hiragino Sans',
    'Yu Gothic UI',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ul {
  margin: 0;
  padding: 0;
}
h1 {
  font-size: 1.75rem;
}
h2 {
  font-size: 1.125rem;
  outline: none;
}
h3 {
  font-size: 1rem;
}
p {
  white-space: pre-wrap;
}
ul {
  list-style: none;
}
small {
  color: var(--muted);
  font-size: 0.875rem;
}
code {
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--raised);
  font-size: 0.875rem;
}
img {
  max-width: 100%;
  max-height: 26rem;
  border-radius: 8px;
  object-fit: contain;
}

.primary {
  --ink: var(--primary);
  --fill: var(--tint);
}
.success {
  --ink: var(--success);
  --fill: var(--success-soft);
}
.warning {
  --ink: var(--warning);
  --fill: var(--warning-soft);
}
.danger {
  --ink: var(--danger);
  --fill: var(--danger-soft);
}
