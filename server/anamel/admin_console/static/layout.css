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
.statistics {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.statistics > * {
  flex: 1 1 130px;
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
.signed-out .sidebar {
  display: flex;
  align-items: center;
  justify-content: space-between;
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
  justify-content: space-between;
  gap: 8px;
  padding: 12px 16px;
  background: var(--brand-surface);
}
.menu {
  flex-direction: column;
  gap: 12px;
  border: 0;
  background: var(--brand-surface);
  color: inherit;
}
.sidebar nav {
  flex: 1;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 4px 16px;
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
  display: block;
  padding: 12px 16px 2px;
  color: var(--brand);
  font-size: 12px;
  font-weight: 600;
  text-transform: uppercase;
}
.sidebar .account {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 8px;
  padding-inline: 16px;
  overflow-wrap: anywhere;
}
.sidebar .account small {
  width: 100%;
}
.language {
  padding-block: 10px;
  font-weight: 600;
}

/* The menu is a drawer in a narrow window, and always open in a wide one. */
@media (width < 900px) {
  .menu:popover-open {
    display: flex;
    width: min(280px, 85%);
    height: 100%;
    margin-inline-end: auto;
    padding: 16px;
  }
  .menu::backdrop {
    background: var(--backdrop);
  }
  .sidebar nav a {
    min-height: 44px;
  }
}

@media (width >= 900px) {
  .signed-in {
    display: grid;
    grid-template-columns: 256px minmax(0, 1fr);
  }
  .signed-in .sidebar {
    position: sticky;
    top: 0;
    flex-direction: column;
    gap: 16px;
    height: 100vh;
    padding-block: 24px;
    overflow-y: auto;
  }
  .sidebar .menu-button {
    display: none;
  }
  .menu {
    position: static;
    display: flex;
    flex: 1;
    width: auto;
    padding: 0;
    overflow: visible;
  }
}

@media (width < 600px) {
  .signed-in main,
  .signed-out main {
    padding: 16px;
  }
}
