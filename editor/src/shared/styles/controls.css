button,
input,
select,
textarea {
  min-height: var(--target);
  border-radius: 8px;
  font: inherit;
}
:focus-visible:not(h2),
:is(.file, .segments label):has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button {
  padding: 0 16px;
  border: 1px solid var(--primary);
  background: var(--card);
  color: var(--primary);
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button:disabled,
fieldset:disabled select {
  opacity: 0.45;
  cursor: default;
}
.filled {
  padding: 0 24px;
  background: var(--primary);
  color: var(--on-primary);
}
.plain {
  padding: 0 6px;
  border: 0;
  background: none;
  font-size: 0.875rem;
}
.pill {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 0 12px;
  border-color: var(--hairline);
  border-radius: 999px;
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 400;
}
.pill.chosen {
  border-color: var(--primary);
  background: var(--tint);
}
.pill[aria-current='page'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
}

.field {
  gap: 4px;
}
.field > :is(label, h3),
legend {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 700;
}
.field > :is(input, select, textarea) {
  width: 100%;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  background: var(--card);
  color: inherit;
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--muted);
}
fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 4px;
  padding: 0;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(9rem, 100%), 1fr));
  gap: 12px;
}
.fields.wide {
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
}
.check {
  display: flex;
  align-items: center;
  gap: 8px;
}
.check input {
  flex: none;
  width: 1.25rem;
  margin: 0;
  accent-color: var(--primary);
}
summary {
  padding: 12px 0;
  color: var(--primary);
  font-size: 0.875rem;
  cursor: pointer;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.segments label,
.file {
  position: relative;
  display: grid;
  place-items: center;
  min-height: var(--target);
  padding: 0 12px;
  border-radius: 8px;
}
.segments label {
  flex: 1 1 auto;
  background: var(--raised);
}
.segments label:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
}
.file {
  min-height: 4rem;
  border: 1px dashed var(--primary);
  background: var(--tint);
  color: var(--primary);
  font-weight: 700;
}
:is(.segments, .file) input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

[role='listbox'] {
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: 8px;
}
[role='option'] {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: var(--target);
  padding: 4px 12px;
  cursor: pointer;
}
[role='option']:is(:hover, [aria-selected='true']) {
  background: var(--tint);
}
