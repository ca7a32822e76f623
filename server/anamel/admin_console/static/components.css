.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.empty-state {
  align-items: center;
  padding: 40px;
  color: var(--secondary-text);
  text-align: center;
}
.statistic {
  position: relative;
  gap: 0;
  padding: 16px 24px;
}
.statistic strong {
  font: 700 32px/1.5 var(--heading-font);
  white-space: nowrap;
}
.statistic a {
  font-weight: 600;
  text-decoration: none;
}
.statistic a::after {
  position: absolute;
  inset: 0;
  content: '';
}
.statistic:has(a):hover {
  border-color: var(--brand);
}
.user-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.details {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  gap: 8px 32px;
}
.details dt {
  color: var(--secondary-text);
}
.details dd {
  overflow-wrap: anywhere;
}

.badge {
  display: inline-block;
  padding: 0 12px;
  border-radius: 999px;
  background: var(--inset);
  font-size: 14px;
  font-weight: 600;
  line-height: 24px;
  white-space: nowrap;
}
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--inset);
  overflow-wrap: anywhere;
}
.notice a {
  white-space: nowrap;
}
:is(.badge, .notice).brand {
  background: var(--brand-tint);
  color: var(--brand);
}
:is(.badge, .notice).accent {
  background: var(--accent-surface);
  color: var(--accent);
}
:is(.badge, .notice).danger {
  background: var(--danger-tint);
  color: var(--danger);
}
:is(.badge, .notice).success {
  background: var(--success-tint);
  color: var(--success);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 20px;
  border: 2px solid var(--brand);
  border-radius: 999px;
  background: none;
  color: var(--brand);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button.primary {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}
.button.danger {
  border-color: transparent;
  background: var(--danger-tint);
  color: var(--danger);
}
.button.plain {
  padding: 0;
  border: 0;
  text-decoration: underline;
}
.button:hover {
  filter: brightness(0.95);
}
.button:active {
  transform: scale(0.98);
}
.button:disabled {
  cursor: default;
  opacity: 0.5;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tabs a {
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  color: var(--text);
  text-decoration: none;
}
.tabs a[aria-current] {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
}

.form,
.field,
.field label {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.form {
  gap: 16px;
  max-width: 560px;
}
.form > .button {
  align-self: start;
}
.field label span {
  font-size: 14px;
  font-weight: 600;
}
.field.checkbox label {
  flex-direction: row-reverse;
  align-items: center;
  justify-content: start;
  gap: 8px;
}
.field-error {
  align-self: start;
  padding: 2px 12px;
  border-radius: 12px;
  background: var(--danger-tint);
  font-weight: 600;
  color: var(--danger);
}
.search {
  display: flex;
  gap: 8px;
  max-width: 560px;
}
input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
input[type='checkbox'] {
  width: 20px;
  accent-color: var(--brand);
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
input:placeholder-shown {
  direction: inherit;
  text-overflow: ellipsis;
}
::placeholder {
  color: var(--placeholder);
}
[aria-invalid='true'] {
  border: 2px solid var(--danger);
  outline-color: var(--danger);
}

dialog {
  width: min(480px, 100% - 32px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  color: var(--text);
  font-size: 16px;
  white-space: normal;
}
dialog::backdrop {
  background: var(--backdrop);
}

video,
.photo {
  display: block;
  width: 100%;
  max-height: 70vh;
  border-radius: 16px;
  background: var(--video);
  object-fit: contain;
}

@media (width < 600px) {
  .card:not(.table-card),
  dialog {
    padding: 16px;
  }
  .statistic strong {
    font-size: 24px;
  }
  .details {
    grid-template-columns: 96px minmax(0, 1fr);
    column-gap: 12px;
  }
  .badge {
    border-radius: 12px;
    white-space: normal;
  }
  .button {
    padding-inline: 16px;
  }
}
