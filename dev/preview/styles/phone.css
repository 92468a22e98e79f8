:root {
  --inset-top: 50px;
  --inset-bottom: 28px;
}

/* A small phone with a home button. */
@media (max-width: 359px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 0px;
  }
}

/* A page cannot set env(safe-area-inset-*), so the elements that use them are overridden. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

* {
  scrollbar-width: none;
}

.system-status-bar,
.system-home-indicator,
.system-banners {
  position: fixed;
  z-index: 10000;
}

/* The camera cutout. It opens the dev panel, as a shake does on a phone. */
.system-status-bar {
  top: calc(var(--inset-top) * 0.2);
  left: calc(50% - var(--inset-top) * 1.1);
  width: calc(var(--inset-top) * 2.2);
  height: calc(var(--inset-top) * 0.6);
  border: 0;
  border-radius: 20px;
  background: #000;
  cursor: pointer;
}

.system-home-indicator {
  bottom: calc(var(--inset-bottom) - 20px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: rgb(var(--color-foreground));
  pointer-events: none;
}

.system-banners {
  top: var(--inset-top);
  right: 8px;
  left: 8px;
  display: grid;
  gap: 8px;
}

.system-banner {
  position: relative;
  min-width: 0;
  border: 1px solid rgb(var(--color-border));
  border-radius: 22px;
  background: rgb(var(--color-surface-raised));
  box-shadow: 0 8px 30px rgb(0 0 0 / 0.25);
  font-size: 14px;
  line-height: 19px;
}

@media (prefers-reduced-motion: no-preference) {
  .system-banner {
    transition: translate 0.25s ease-out;

    @starting-style {
      translate: 0 -140%;
    }
  }
}

.system-banner a {
  display: grid;
  grid-template-columns: 38px minmax(0, 1fr);
  align-items: center;
  gap: 12px;
  padding: 10px 36px 12px 14px;
  color: inherit;
  text-decoration: none;
}

.system-banner a > span > * {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 4;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.system-banner small,
.system-banner button {
  color: rgb(var(--color-foreground-secondary));
}

.system-banner button {
  position: absolute;
  top: 0;
  right: 0;
  width: 44px;
  height: 44px;
  border: 0;
  background: none;
  font-size: 20px;
  cursor: pointer;
}

.system-dialog {
  width: 280px;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: 18px;
  background: rgb(var(--color-surface));
  color: inherit;
  text-align: center;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 0.45);
}

.system-dialog h2 {
  margin: 20px 16px 6px;
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
}

.system-dialog p {
  margin: 0 16px;
  font-size: 13px;
  line-height: 18px;
}

.system-dialog input {
  margin-top: 8px;
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: rgb(var(--color-surface-raised));
  color: inherit;
  font-size: 28px;
}

.system-dialog-actions {
  display: flex;
  gap: 1px;
  margin-top: 18px;
  padding-top: 1px;
  background: rgb(var(--color-border));
}

.system-dialog-actions button {
  flex: 1;
  height: 46px;
  border: 0;
  outline-offset: -6px;
  background: rgb(var(--color-surface));
  color: rgb(var(--color-accent-foreground));
  font: inherit;
  cursor: pointer;
}

.system-dialog-actions button[type='submit'] {
  font-weight: 600;
}
