.table-card {
  padding: 0;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 15px;
}
th,
td {
  padding: 12px 16px;
  text-align: start;
}
th {
  background: var(--inset);
  color: var(--secondary-text);
  font-size: 14px;
  font-weight: 600;
  white-space: nowrap;
}
td {
  border-top: 1px solid var(--border);
}
td .actions {
  column-gap: 20px;
}
td a:not(.button) {
  font-weight: 600;
  text-decoration: none;
}
td a:not(.button):hover {
  text-decoration: underline;
}

/* A column is never narrower than a name's longest word. */
@media (width >= 600px) {
  td .user-text {
    display: inline-block;
    max-width: 36ch;
    overflow-wrap: break-word;
    text-decoration: inherit;
  }
}

/* A narrow window shows each row as a card. console.js copies the headings into `data-label`. */
@media (width < 600px) {
  thead {
    display: none;
  }
  tr {
    display: grid;
    gap: 6px;
    padding: 12px 16px;
  }
  tr + tr {
    border-top: 1px solid var(--border);
  }
  td,
  td.nowrap {
    padding: 0;
    padding-inline-start: 96px;
    border: 0;
    overflow-wrap: anywhere;
    white-space: normal;
  }
  td::before {
    float: inline-start;
    width: 88px;
    margin-inline-start: -96px;
    color: var(--secondary-text);
    font-size: 13px;
    line-height: 24px;
    content: attr(data-label);
  }
}
