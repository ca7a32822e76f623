main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.page-header,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.page-header {
  justify-content: space-between;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: 16px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
.nowrap {
  white-space: nowrap;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 12px;
  font: 700 20px var(--heading-font);
  text-decoration: none;
}

.signed-out {
  display: grid;
  grid-template-columns: minmax(0, 440px);
  place-content: center;
  gap: 24px;
  min-height: 100vh;
  padding: 16px;
  background: var(--brand-surface);
}
.signed-out main {
  padding: 32px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}
.signed-out .form .button {
  align-self: stretch;
  min-height: 52px;
}
.enrollment {
  text-align: center;
}
.enrollment img {
  border-radius: 16px;
}

.signed-in main {
  max-width: 1280px;
  padding: 32px;
}
.signed-in .sidebar {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px 16px;
  background: var(--brand-surface);
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: start;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 6px 16px;
  border-radius: 999px;
  color: var(--text);
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--brand-tint);
}
.sidebar nav a[aria-current] {
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
}
.sidebar .section {
  width: 100%;
  padding: 12px 16px 2px;
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.sidebar .account {
  display: grid;
  gap: 8px;
  padding-inline: 16px;
  overflow-wrap: anywhere;
}

@media (min-width: 900px) {
  .signed-in {
    display: grid;
    grid-template-columns: 256px minmax(0, 1fr);
  }
  .signed-in .sidebar {
    position: sticky;
    top: 0;
    height: 100vh;
    overflow-y: auto;
  }
  .sidebar nav {
    flex-flow: column nowrap;
  }
}

@media (max-width: 600px) {
  .signed-in main,
  .signed-out main {
    padding: 16px;
  }
}
