.page {
  max-width: 75rem;
  margin: 0 auto;
  padding: 12px 16px 32px;
}
.stack,
.card,
.notice,
.field {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.row,
.pills,
.action-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.end {
  justify-content: flex-end;
}
.bottom {
  align-items: flex-end;
}
.grow {
  flex: 1 1 6rem;
}
.tabs {
  margin: 8px 0 16px;
}
.narrow {
  max-width: 26rem;
  margin: 10vh auto 0;
}
.columns {
  display: grid;
  align-items: start;
  gap: 24px;
}

@media (min-width: 56rem) {
  .columns {
    grid-template-columns: 4fr 3fr;
  }
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 4px rgb(0 0 0 / 10%);
}
.empty {
  padding: 24px 16px;
  color: var(--muted);
  text-align: center;
}
.notice {
  gap: 4px;
  width: 100%;
  padding: 12px;
  border-radius: 12px;
  background: var(--fill);
}
.notice :is(h3, strong) {
  color: var(--ink);
  font-size: 0.875rem;
}
.notice button {
  align-self: flex-start;
}
.scrolls {
  max-height: 20rem;
  overflow-y: auto;
}
.scrolls li {
  padding: 4px 0;
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--fill);
  color: var(--ink);
  font-size: 0.875rem;
  font-weight: 700;
}
.action-bar {
  justify-content: flex-end;
  margin: 0 -16px -16px;
  padding: 12px 16px;
  border-top: 1px solid var(--hairline);
  border-radius: 0 0 16px 16px;
  background: var(--card);
}

/* Only where there is room for the wording too: nothing is published unread. */
@media (min-width: 56rem) and (min-height: 44rem) {
  html {
    scroll-padding-bottom: 15rem;
  }
  .action-bar {
    position: sticky;
    bottom: 0;
  }
  .action-bar .notice {
    max-height: 10rem;
    overflow-y: auto;
  }
}

.line {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  text-align: start;
}
.line-code {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 1.75rem;
  height: 1.75rem;
  border: 3px solid var(--outline);
  border-radius: 7px;
  font-size: 0.6875rem;
  font-weight: 700;
}

.table {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
th,
td {
  padding: 4px 8px;
  border-bottom: 1px solid var(--hairline);
  text-align: start;
  white-space: nowrap;
}
th {
  color: var(--muted);
}
td > span {
  display: block;
  max-width: 18rem;
  overflow: hidden;
  text-overflow: ellipsis;
}
td:last-child {
  position: sticky;
  right: 0;
  background: var(--card);
  text-align: end;
}

dialog {
  width: 100%;
  max-width: 30rem;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  background: var(--card);
  color: inherit;
  font-size: 1rem;
  text-align: start;
}
dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

/* On a phone it is a bottom sheet. */
@media (max-width: 30rem) {
  dialog {
    margin-bottom: 0;
    border-radius: 24px 24px 0 0;
  }
}
